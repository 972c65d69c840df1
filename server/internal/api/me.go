package api

import (
	"context"

	"hopline/internal/openapi"
)

// GetMe handles GET /me.
func (s *Server) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	result, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return openapi.GetMe200JSONResponse(result), err
}

// UpdateMe handles PATCH /me.
func (s *Server) UpdateMe(ctx context.Context, request openapi.UpdateMeRequestObject) (openapi.UpdateMeResponseObject, error) {
	result, err := s.Accounts.UpdateMe(ctx, getUserID(ctx), *request.Body)
	return openapi.UpdateMe200JSONResponse(result), err
}
