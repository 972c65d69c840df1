package api

import (
	"context"

	"hopline/internal/openapi"
)

// JoinCrawl handles POST /crawls/join.
func (s *Server) JoinCrawl(ctx context.Context, request openapi.JoinCrawlRequestObject) (openapi.JoinCrawlResponseObject, error) {
	crawlID, err := s.Memberships.Join(ctx, getUserID(ctx), *request.Body)
	view, err := s.getChangedCrawl(ctx, crawlID, err)
	return openapi.JoinCrawl200JSONResponse(view), err
}

// PreviewJoinCode handles GET /join-codes/{joinCode}.
func (s *Server) PreviewJoinCode(ctx context.Context, request openapi.PreviewJoinCodeRequestObject) (openapi.PreviewJoinCodeResponseObject, error) {
	preview, err := s.Memberships.Preview(ctx, getUserID(ctx), request.JoinCode)
	return openapi.PreviewJoinCode200JSONResponse(preview), err
}

// RenewJoinCode handles POST /crawls/{crawlId}/join-code.
func (s *Server) RenewJoinCode(ctx context.Context, request openapi.RenewJoinCodeRequestObject) (openapi.RenewJoinCodeResponseObject, error) {
	err := s.Memberships.RenewJoinCode(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.RenewJoinCode200JSONResponse(view), err
}

// RevokeJoinCode handles DELETE /crawls/{crawlId}/join-code.
func (s *Server) RevokeJoinCode(ctx context.Context, request openapi.RevokeJoinCodeRequestObject) (openapi.RevokeJoinCodeResponseObject, error) {
	err := s.Memberships.RevokeJoinCode(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.RevokeJoinCode200JSONResponse(view), err
}

// InviteFriends handles POST /crawls/{crawlId}/invitations.
func (s *Server) InviteFriends(ctx context.Context, request openapi.InviteFriendsRequestObject) (openapi.InviteFriendsResponseObject, error) {
	err := s.Memberships.Invite(ctx, getUserID(ctx), request.CrawlID, request.Body.UserIds)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.InviteFriends200JSONResponse(view), err
}

// AcceptInvitation handles POST /crawls/{crawlId}/accept.
func (s *Server) AcceptInvitation(ctx context.Context, request openapi.AcceptInvitationRequestObject) (openapi.AcceptInvitationResponseObject, error) {
	err := s.Memberships.Accept(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.AcceptInvitation200JSONResponse(view), err
}

// DeclineInvitation handles POST /crawls/{crawlId}/decline.
func (s *Server) DeclineInvitation(ctx context.Context, request openapi.DeclineInvitationRequestObject) (openapi.DeclineInvitationResponseObject, error) {
	return openapi.DeclineInvitation204Response{}, s.Memberships.Decline(ctx, getUserID(ctx), request.CrawlID)
}

// LeaveCrawl handles POST /crawls/{crawlId}/leave.
func (s *Server) LeaveCrawl(ctx context.Context, request openapi.LeaveCrawlRequestObject) (openapi.LeaveCrawlResponseObject, error) {
	return openapi.LeaveCrawl204Response{}, s.Memberships.Leave(ctx, getUserID(ctx), request.CrawlID)
}

// RemoveParticipant handles DELETE /crawls/{crawlId}/participants/{userId}.
func (s *Server) RemoveParticipant(ctx context.Context, request openapi.RemoveParticipantRequestObject) (openapi.RemoveParticipantResponseObject, error) {
	err := s.Memberships.Remove(ctx, getUserID(ctx), request.CrawlID, request.UserID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.RemoveParticipant200JSONResponse(view), err
}

// WithdrawRacer handles POST /crawls/{crawlId}/participants/{userId}/withdraw.
func (s *Server) WithdrawRacer(ctx context.Context, request openapi.WithdrawRacerRequestObject) (openapi.WithdrawRacerResponseObject, error) {
	err := s.Memberships.Withdraw(ctx, getUserID(ctx), request.CrawlID, request.UserID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.WithdrawRacer200JSONResponse(view), err
}

// TransferOrganiserRole handles PUT /crawls/{crawlId}/organiser.
func (s *Server) TransferOrganiserRole(ctx context.Context, request openapi.TransferOrganiserRoleRequestObject) (openapi.TransferOrganiserRoleResponseObject, error) {
	err := s.Memberships.TransferOrganiserRole(ctx, getUserID(ctx), request.CrawlID, request.Body.UserID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.TransferOrganiserRole200JSONResponse(view), err
}

// AssignTeams handles PUT /crawls/{crawlId}/team-assignments.
func (s *Server) AssignTeams(ctx context.Context, request openapi.AssignTeamsRequestObject) (openapi.AssignTeamsResponseObject, error) {
	err := s.Memberships.AssignTeams(ctx, getUserID(ctx), request.CrawlID, request.Body.Assignments)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.AssignTeams200JSONResponse(view), err
}

// BalanceTeams handles POST /crawls/{crawlId}/team-assignments/balance.
func (s *Server) BalanceTeams(ctx context.Context, request openapi.BalanceTeamsRequestObject) (openapi.BalanceTeamsResponseObject, error) {
	err := s.Memberships.BalanceTeams(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.BalanceTeams200JSONResponse(view), err
}
