package api

// AccountServices holds the services behind the account operations.
type AccountServices struct{}
