package api

import (
	"context"

	"hopline/internal/openapi"
)

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, s.DB.WithContext(ctx).Exec("SELECT 1").Error
}

// CheckReachability handles HEAD /healthz.
func (s *Server) CheckReachability(context.Context, openapi.CheckReachabilityRequestObject) (openapi.CheckReachabilityResponseObject, error) {
	return openapi.CheckReachability204Response{}, nil
}
