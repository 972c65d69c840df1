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

// DeleteMe handles DELETE /me.
func (s *Server) DeleteMe(ctx context.Context, _ openapi.DeleteMeRequestObject) (openapi.DeleteMeResponseObject, error) {
	return openapi.DeleteMe204Response{}, s.Accounts.Delete(ctx, getUserID(ctx))
}

// ExportMyData handles GET /me/export.
func (s *Server) ExportMyData(ctx context.Context, _ openapi.ExportMyDataRequestObject) (openapi.ExportMyDataResponseObject, error) {
	result, err := s.Exports.Build(ctx, getUserID(ctx))
	return openapi.ExportMyData200JSONResponse(result), err
}

// GetMyStats handles GET /me/stats.
func (s *Server) GetMyStats(ctx context.Context, _ openapi.GetMyStatsRequestObject) (openapi.GetMyStatsResponseObject, error) {
	result, err := s.History.GetStats(ctx, getUserID(ctx))
	return openapi.GetMyStats200JSONResponse(result), err
}

// ListMyCheckIns handles GET /me/check-ins.
func (s *Server) ListMyCheckIns(ctx context.Context, request openapi.ListMyCheckInsRequestObject) (openapi.ListMyCheckInsResponseObject, error) {
	result, err := s.History.ListCheckIns(ctx, getUserID(ctx), request.Params)
	return openapi.ListMyCheckIns200JSONResponse(result), err
}
