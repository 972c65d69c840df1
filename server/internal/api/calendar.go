package api

import (
	"context"
	"strings"

	"hopline/internal/calendar"
	"hopline/internal/openapi"
)

// ExportCalendar handles GET /crawls/{crawlId}/calendar.
func (s *Server) ExportCalendar(ctx context.Context, request openapi.ExportCalendarRequestObject) (openapi.ExportCalendarResponseObject, error) {
	view, err := s.Crawls.Get(ctx, getUserID(ctx), request.CrawlID)
	if err != nil {
		return nil, err
	}
	content, err := calendar.Export(view)
	return openapi.ExportCalendar200TextCalendarResponse{Body: strings.NewReader(content), ContentLength: int64(len(content))}, err
}
