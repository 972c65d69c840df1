package api

// PhotoServices holds the services behind the photo operations.
type PhotoServices struct{}
