package api

import (
	"context"

	"hopline/internal/crawl"
	"hopline/internal/openapi"
)

// ListCrawls handles GET /crawls.
func (s *Server) ListCrawls(ctx context.Context, request openapi.ListCrawlsRequestObject) (openapi.ListCrawlsResponseObject, error) {
	list, err := s.Crawls.List(ctx, getUserID(ctx), request.Params)
	return openapi.ListCrawls200JSONResponse(list), err
}

// CreateCrawl handles POST /crawls.
func (s *Server) CreateCrawl(ctx context.Context, request openapi.CreateCrawlRequestObject) (openapi.CreateCrawlResponseObject, error) {
	key := newIdempotencyKey(ctx, "createCrawl", request.Params.IdempotencyKey)
	view, err := s.Crawls.Create(ctx, key, *request.Body, crawl.Origin{})
	return openapi.CreateCrawl201JSONResponse(view), err
}

// GetCrawl handles GET /crawls/{crawlId}.
func (s *Server) GetCrawl(ctx context.Context, request openapi.GetCrawlRequestObject) (openapi.GetCrawlResponseObject, error) {
	view, err := s.Crawls.Get(ctx, getUserID(ctx), request.CrawlID)
	return openapi.GetCrawl200JSONResponse(view), err
}

// UpdateCrawl handles PUT /crawls/{crawlId}.
func (s *Server) UpdateCrawl(ctx context.Context, request openapi.UpdateCrawlRequestObject) (openapi.UpdateCrawlResponseObject, error) {
	err := s.Crawls.Update(ctx, getUserID(ctx), request.CrawlID, *request.Body)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.UpdateCrawl200JSONResponse(view), err
}

// DeleteCrawl handles DELETE /crawls/{crawlId}.
func (s *Server) DeleteCrawl(ctx context.Context, request openapi.DeleteCrawlRequestObject) (openapi.DeleteCrawlResponseObject, error) {
	return openapi.DeleteCrawl204Response{}, s.Crawls.Delete(ctx, getUserID(ctx), request.CrawlID)
}

// PublishCrawl handles POST /crawls/{crawlId}/publish.
func (s *Server) PublishCrawl(ctx context.Context, request openapi.PublishCrawlRequestObject) (openapi.PublishCrawlResponseObject, error) {
	err := s.Crawls.Publish(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.PublishCrawl200JSONResponse(view), err
}

// StartCrawl handles POST /crawls/{crawlId}/start.
func (s *Server) StartCrawl(ctx context.Context, request openapi.StartCrawlRequestObject) (openapi.StartCrawlResponseObject, error) {
	err := s.Crawls.Start(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.StartCrawl200JSONResponse(view), err
}

// EndCrawl handles POST /crawls/{crawlId}/end.
func (s *Server) EndCrawl(ctx context.Context, request openapi.EndCrawlRequestObject) (openapi.EndCrawlResponseObject, error) {
	err := s.Crawls.End(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.EndCrawl200JSONResponse(view), err
}

// CancelCrawl handles POST /crawls/{crawlId}/cancel.
func (s *Server) CancelCrawl(ctx context.Context, request openapi.CancelCrawlRequestObject) (openapi.CancelCrawlResponseObject, error) {
	err := s.Crawls.Cancel(ctx, getUserID(ctx), request.CrawlID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.CancelCrawl200JSONResponse(view), err
}

// RematchCrawl handles POST /crawls/{crawlId}/rematch.
func (s *Server) RematchCrawl(ctx context.Context, request openapi.RematchCrawlRequestObject) (openapi.RematchCrawlResponseObject, error) {
	key := newIdempotencyKey(ctx, "rematchCrawl", request.Params.IdempotencyKey)
	view, err := s.Crawls.Rematch(ctx, key, request.CrawlID)
	return openapi.RematchCrawl201JSONResponse(view), err
}

// AddStop handles POST /crawls/{crawlId}/stops.
func (s *Server) AddStop(ctx context.Context, request openapi.AddStopRequestObject) (openapi.AddStopResponseObject, error) {
	err := s.Crawls.AddStop(ctx, getUserID(ctx), request.CrawlID, *request.Body)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.AddStop200JSONResponse(view), err
}

// DropStop handles DELETE /crawls/{crawlId}/stops/{stopId}.
func (s *Server) DropStop(ctx context.Context, request openapi.DropStopRequestObject) (openapi.DropStopResponseObject, error) {
	err := s.Crawls.DropStop(ctx, getUserID(ctx), request.CrawlID, request.StopID)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.DropStop200JSONResponse(view), err
}

// ReplaceStopBar handles PUT /crawls/{crawlId}/stops/{stopId}/bar.
func (s *Server) ReplaceStopBar(ctx context.Context, request openapi.ReplaceStopBarRequestObject) (openapi.ReplaceStopBarResponseObject, error) {
	err := s.Crawls.ReplaceStopBar(ctx, getUserID(ctx), request.CrawlID, request.StopID, *request.Body)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.ReplaceStopBar200JSONResponse(view), err
}

// ReorderStops handles PUT /crawls/{crawlId}/stop-order.
func (s *Server) ReorderStops(ctx context.Context, request openapi.ReorderStopsRequestObject) (openapi.ReorderStopsResponseObject, error) {
	err := s.Crawls.ReorderStops(ctx, getUserID(ctx), request.CrawlID, request.Body.StopIds)
	view, err := s.getChangedCrawl(ctx, request.CrawlID, err)
	return openapi.ReorderStops200JSONResponse(view), err
}
