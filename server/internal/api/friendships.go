package api

import (
	"context"

	"hopline/internal/openapi"
)

// ListFriendships handles GET /friendships.
func (s *Server) ListFriendships(ctx context.Context, _ openapi.ListFriendshipsRequestObject) (openapi.ListFriendshipsResponseObject, error) {
	result, err := s.Friends.List(ctx, getUserID(ctx))
	return openapi.ListFriendships200JSONResponse(result), err
}

// RequestFriendship handles POST /friendships.
func (s *Server) RequestFriendship(ctx context.Context, request openapi.RequestFriendshipRequestObject) (openapi.RequestFriendshipResponseObject, error) {
	result, err := s.Friends.Request(ctx, getUserID(ctx), request.Body.Username)
	return openapi.RequestFriendship201JSONResponse(result), err
}

// AcceptFriendship handles POST /friendships/{friendshipId}/accept.
func (s *Server) AcceptFriendship(ctx context.Context, request openapi.AcceptFriendshipRequestObject) (openapi.AcceptFriendshipResponseObject, error) {
	result, err := s.Friends.Accept(ctx, getUserID(ctx), request.FriendshipID)
	return openapi.AcceptFriendship200JSONResponse(result), err
}

// DeclineFriendship handles POST /friendships/{friendshipId}/decline.
func (s *Server) DeclineFriendship(ctx context.Context, request openapi.DeclineFriendshipRequestObject) (openapi.DeclineFriendshipResponseObject, error) {
	return openapi.DeclineFriendship204Response{}, s.Friends.Decline(ctx, getUserID(ctx), request.FriendshipID)
}

// RemoveFriendship handles DELETE /friendships/{friendshipId}.
func (s *Server) RemoveFriendship(ctx context.Context, request openapi.RemoveFriendshipRequestObject) (openapi.RemoveFriendshipResponseObject, error) {
	return openapi.RemoveFriendship204Response{}, s.Friends.Remove(ctx, getUserID(ctx), request.FriendshipID)
}

// GetUserProfile handles GET /users/{userId}.
func (s *Server) GetUserProfile(ctx context.Context, request openapi.GetUserProfileRequestObject) (openapi.GetUserProfileResponseObject, error) {
	result, err := s.Friends.GetProfile(ctx, getUserID(ctx), request.UserID)
	return openapi.GetUserProfile200JSONResponse(result), err
}
