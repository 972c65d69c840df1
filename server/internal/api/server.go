// Package api implements the operations of openapi.yaml by calling the feature packages.
package api

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/httpserver"
)

// Server implements openapi.StrictServerInterface.
type Server struct {
	DB *gorm.DB
	AccountServices
	DiscoveryServices
	CrawlServices
	PhotoServices
}

func getUserID(ctx context.Context) uuid.UUID {
	return httpserver.GetCaller(ctx).UserID
}
