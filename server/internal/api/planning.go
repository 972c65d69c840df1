package api

import (
	"context"

	"hopline/internal/openapi"
)

// ComputeRoute handles POST /routes.
func (s *Server) ComputeRoute(ctx context.Context, request openapi.ComputeRouteRequestObject) (openapi.ComputeRouteResponseObject, error) {
	route, err := s.Routes.Compute(ctx, getUserID(ctx), *request.Body)
	return openapi.ComputeRoute200JSONResponse(route), err
}
