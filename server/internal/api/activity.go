package api

import (
	"context"

	"hopline/internal/openapi"
)

// GetFeed handles GET /feed.
func (s *Server) GetFeed(ctx context.Context, request openapi.GetFeedRequestObject) (openapi.GetFeedResponseObject, error) {
	result, err := s.Feed.List(ctx, getUserID(ctx), request.Params)
	return openapi.GetFeed200JSONResponse(result), err
}

// GetLeaderboard handles GET /leaderboard.
func (s *Server) GetLeaderboard(ctx context.Context, request openapi.GetLeaderboardRequestObject) (openapi.GetLeaderboardResponseObject, error) {
	result, err := s.Leaderboard.Get(ctx, getUserID(ctx), request.Params)
	return openapi.GetLeaderboard200JSONResponse(result), err
}

// ListNotifications handles GET /notifications.
func (s *Server) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	result, err := s.Notifications.List(ctx, getUserID(ctx), request.Params)
	return openapi.ListNotifications200JSONResponse(result), err
}

// MarkNotificationsRead handles POST /notifications/read.
func (s *Server) MarkNotificationsRead(ctx context.Context, request openapi.MarkNotificationsReadRequestObject) (openapi.MarkNotificationsReadResponseObject, error) {
	return openapi.MarkNotificationsRead204Response{}, s.Notifications.MarkRead(ctx, getUserID(ctx), request.Body.Until)
}
