package api

// DiscoveryServices holds the services behind the discovery operations.
type DiscoveryServices struct{}
