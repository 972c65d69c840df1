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

// DraftClues handles POST /clue-drafts.
func (s *Server) DraftClues(ctx context.Context, request openapi.DraftCluesRequestObject) (openapi.DraftCluesResponseObject, error) {
	drafts, err := s.Clues.Draft(ctx, getUserID(ctx), request.Body.BarIds)
	return openapi.DraftClues200JSONResponse(drafts), err
}

// GenerateCrawl handles POST /crawls/generate.
func (s *Server) GenerateCrawl(ctx context.Context, request openapi.GenerateCrawlRequestObject) (openapi.GenerateCrawlResponseObject, error) {
	key := newIdempotencyKey(ctx, "generateCrawl", request.Params.IdempotencyKey)
	crawl, err := s.Generator.Generate(ctx, key, *request.Body)
	return openapi.GenerateCrawl201JSONResponse(crawl), err
}
