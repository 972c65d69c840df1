package api

import (
	"context"

	"hopline/internal/openapi"
)

// ListBlockedUsers handles GET /blocks.
func (s *Server) ListBlockedUsers(ctx context.Context, _ openapi.ListBlockedUsersRequestObject) (openapi.ListBlockedUsersResponseObject, error) {
	result, err := s.Friends.ListBlocked(ctx, getUserID(ctx))
	return openapi.ListBlockedUsers200JSONResponse(result), err
}

// BlockUser handles PUT /blocks/{userId}.
func (s *Server) BlockUser(ctx context.Context, request openapi.BlockUserRequestObject) (openapi.BlockUserResponseObject, error) {
	return openapi.BlockUser204Response{}, s.Friends.Block(ctx, getUserID(ctx), request.UserID)
}

// UnblockUser handles DELETE /blocks/{userId}.
func (s *Server) UnblockUser(ctx context.Context, request openapi.UnblockUserRequestObject) (openapi.UnblockUserResponseObject, error) {
	return openapi.UnblockUser204Response{}, s.Friends.Unblock(ctx, getUserID(ctx), request.UserID)
}

// CreateReport handles POST /reports.
func (s *Server) CreateReport(ctx context.Context, request openapi.CreateReportRequestObject) (openapi.CreateReportResponseObject, error) {
	return openapi.CreateReport204Response{}, s.Reports.Create(ctx, getUserID(ctx), *request.Body)
}
