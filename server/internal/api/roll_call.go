package api

import (
	"context"

	"hopline/internal/openapi"
)

// GetRollCall handles GET /crawls/{crawlId}/roll-call.
func (s *Server) GetRollCall(ctx context.Context, request openapi.GetRollCallRequestObject) (openapi.GetRollCallResponseObject, error) {
	rollCall, err := s.HomeSafe.Get(ctx, getUserID(ctx), request.CrawlID)
	return openapi.GetRollCall200JSONResponse(rollCall), err
}

// UpdateRollCall handles PUT /crawls/{crawlId}/roll-call.
func (s *Server) UpdateRollCall(ctx context.Context, request openapi.UpdateRollCallRequestObject) (openapi.UpdateRollCallResponseObject, error) {
	rollCall, err := s.HomeSafe.Update(ctx, getUserID(ctx), request.CrawlID, request.Body.Status)
	return openapi.UpdateRollCall200JSONResponse(rollCall), err
}
