package api

import (
	"context"

	"hopline/internal/openapi"
)

// ListBars handles GET /bars.
func (s *Server) ListBars(ctx context.Context, request openapi.ListBarsRequestObject) (openapi.ListBarsResponseObject, error) {
	list, err := s.Bars.ListNearby(ctx, getUserID(ctx), request.Params)
	return openapi.ListBars200JSONResponse(list), err
}

// AddBar handles POST /bars.
func (s *Server) AddBar(ctx context.Context, request openapi.AddBarRequestObject) (openapi.AddBarResponseObject, error) {
	bar, err := s.Bars.Add(ctx, getUserID(ctx), *request.Body)
	return openapi.AddBar201JSONResponse(bar), err
}

// GetBar handles GET /bars/{barId}.
func (s *Server) GetBar(ctx context.Context, request openapi.GetBarRequestObject) (openapi.GetBarResponseObject, error) {
	detail, err := s.Bars.GetDetail(ctx, getUserID(ctx), request.BarID)
	return openapi.GetBar200JSONResponse(detail), err
}

// ListFavourites handles GET /me/favourites.
func (s *Server) ListFavourites(ctx context.Context, _ openapi.ListFavouritesRequestObject) (openapi.ListFavouritesResponseObject, error) {
	list, err := s.Bars.ListFavourites(ctx, getUserID(ctx))
	return openapi.ListFavourites200JSONResponse(list), err
}

// AddFavourite handles PUT /bars/{barId}/favourite.
func (s *Server) AddFavourite(ctx context.Context, request openapi.AddFavouriteRequestObject) (openapi.AddFavouriteResponseObject, error) {
	return openapi.AddFavourite204Response{}, s.Bars.AddFavourite(ctx, getUserID(ctx), request.BarID)
}

// RemoveFavourite handles DELETE /bars/{barId}/favourite.
func (s *Server) RemoveFavourite(ctx context.Context, request openapi.RemoveFavouriteRequestObject) (openapi.RemoveFavouriteResponseObject, error) {
	return openapi.RemoveFavourite204Response{}, s.Bars.RemoveFavourite(ctx, getUserID(ctx), request.BarID)
}

// AddTagVote handles PUT /bars/{barId}/votes/{tag}.
func (s *Server) AddTagVote(ctx context.Context, request openapi.AddTagVoteRequestObject) (openapi.AddTagVoteResponseObject, error) {
	return openapi.AddTagVote204Response{}, s.Bars.AddTagVote(ctx, getUserID(ctx), request.BarID, request.Tag)
}

// RemoveTagVote handles DELETE /bars/{barId}/votes/{tag}.
func (s *Server) RemoveTagVote(ctx context.Context, request openapi.RemoveTagVoteRequestObject) (openapi.RemoveTagVoteResponseObject, error) {
	return openapi.RemoveTagVote204Response{}, s.Bars.RemoveTagVote(ctx, getUserID(ctx), request.BarID, request.Tag)
}

// SearchPlaces handles GET /places.
func (s *Server) SearchPlaces(ctx context.Context, request openapi.SearchPlacesRequestObject) (openapi.SearchPlacesResponseObject, error) {
	list, err := s.Places.Search(ctx, getUserID(ctx), request.Params)
	return openapi.SearchPlaces200JSONResponse(list), err
}
