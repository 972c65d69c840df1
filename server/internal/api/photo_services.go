package api

import (
	"hopline/internal/homesafe"
	"hopline/internal/photo"
)

// PhotoServices holds the services behind the photo and home-safe operations.
type PhotoServices struct {
	Photos   *photo.Service
	HomeSafe *homesafe.Service
}
