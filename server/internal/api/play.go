package api

import (
	"context"

	"hopline/internal/openapi"
)

// GetLiveCrawl handles GET /crawls/{crawlId}/live.
func (s *Server) GetLiveCrawl(ctx context.Context, request openapi.GetLiveCrawlRequestObject) (openapi.GetLiveCrawlResponseObject, error) {
	poll, err := s.Live.Poll(ctx, getUserID(ctx), request.CrawlID, request.Params.Revision)
	return openapi.GetLiveCrawl200JSONResponse(poll), err
}

// UpdatePosition handles PUT /crawls/{crawlId}/position.
func (s *Server) UpdatePosition(ctx context.Context, request openapi.UpdatePositionRequestObject) (openapi.UpdatePositionResponseObject, error) {
	return openapi.UpdatePosition204Response{}, s.Live.UpdatePosition(ctx, getUserID(ctx), request.CrawlID, *request.Body)
}

// GuessStop handles POST /crawls/{crawlId}/guesses.
func (s *Server) GuessStop(ctx context.Context, request openapi.GuessStopRequestObject) (openapi.GuessStopResponseObject, error) {
	result, err := s.Races.Guess(ctx, getUserID(ctx), request.CrawlID, request.Body.Name)
	return openapi.GuessStop200JSONResponse(result), err
}

// RevealStop handles POST /crawls/{crawlId}/teams/{teamId}/reveal.
func (s *Server) RevealStop(ctx context.Context, request openapi.RevealStopRequestObject) (openapi.RevealStopResponseObject, error) {
	return openapi.RevealStop204Response{}, s.Races.Reveal(ctx, getUserID(ctx), request.CrawlID, request.TeamID)
}

// SabotageTeam handles POST /crawls/{crawlId}/sabotages.
func (s *Server) SabotageTeam(ctx context.Context, request openapi.SabotageTeamRequestObject) (openapi.SabotageTeamResponseObject, error) {
	key := newIdempotencyKey(ctx, "sabotageTeam", request.Params.IdempotencyKey)
	sabotage, err := s.Races.Sabotage(ctx, key, request.CrawlID, request.Body.ToTeamID)
	return openapi.SabotageTeam201JSONResponse(sabotage), err
}

// SaveGolfScore handles PUT /crawls/{crawlId}/stops/{stopId}/golf-score.
func (s *Server) SaveGolfScore(ctx context.Context, request openapi.SaveGolfScoreRequestObject) (openapi.SaveGolfScoreResponseObject, error) {
	key := newIdempotencyKey(ctx, "saveGolfScore", request.Params.IdempotencyKey)
	return openapi.SaveGolfScore204Response{}, s.Golf.SaveScore(ctx, key, request.CrawlID, request.StopID, *request.Body)
}

// CompleteChallenge handles PUT /crawls/{crawlId}/stops/{stopId}/challenge.
func (s *Server) CompleteChallenge(ctx context.Context, request openapi.CompleteChallengeRequestObject) (openapi.CompleteChallengeResponseObject, error) {
	key := newIdempotencyKey(ctx, "completeChallenge", request.Params.IdempotencyKey)
	return openapi.CompleteChallenge204Response{}, s.Challenges.Complete(ctx, key, request.CrawlID, request.StopID, request.Body.OccurredAt)
}

// GetResults handles GET /crawls/{crawlId}/results.
func (s *Server) GetResults(ctx context.Context, request openapi.GetResultsRequestObject) (openapi.GetResultsResponseObject, error) {
	results, err := s.Results.Get(ctx, getUserID(ctx), request.CrawlID)
	return openapi.GetResults200JSONResponse(results), err
}
