package api

import (
	"context"

	"hopline/internal/openapi"
)

// CreateCheckIn handles POST /check-ins.
func (s *Server) CreateCheckIn(ctx context.Context, request openapi.CreateCheckInRequestObject) (openapi.CreateCheckInResponseObject, error) {
	key := newIdempotencyKey(ctx, "createCheckIn", request.Params.IdempotencyKey)
	checkIn, err := s.CheckIns.Create(ctx, key, *request.Body)
	return openapi.CreateCheckIn201JSONResponse(checkIn), err
}
