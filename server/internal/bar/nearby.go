package bar

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/openapi"
)

const (
	maxNearbyCount = 2000
	// mapDataRadiusM is how far the nearest imported bar may be for an area to count as loaded.
	mapDataRadiusM = 20_000
)

// ListNearby returns the bars that match params, nearest first.
func (s *Service) ListNearby(ctx context.Context, viewerID uuid.UUID, params openapi.ListBarsParams) (openapi.NearbyBarList, error) {
	db := s.DB.WithContext(ctx)
	center := geo.Point{Lat: params.Lat, Lon: params.Lon}
	instant := s.Clock.Now()
	if params.OpenAt != nil {
		instant = *params.OpenAt
	}

	listings, err := LoadListings(db.Where(MatchNear(params.Radius, center)).Where(MatchDiscoverable(viewerID)))
	if err != nil {
		return openapi.NearbyBarList{}, err
	}
	items := make([]openapi.Bar, 0, len(listings))
	for _, listing := range listings {
		distanceM := geo.DistanceM(center, listing.Point())
		if distanceM > params.Radius {
			continue
		}
		if item := listing.ToAPI(instant); matchesFilters(item, params) {
			item.DistanceM = new(int(math.Round(distanceM)))
			items = append(items, item)
		}
	}
	slices.SortFunc(items, func(a, b openapi.Bar) int {
		return cmp.Or(cmp.Compare(*a.DistanceM, *b.DistanceM), cmp.Compare(a.ID, b.ID))
	})

	list := openapi.NearbyBarList{
		Items:      items[:min(len(items), maxNearbyCount)],
		HasMapData: slices.ContainsFunc(listings, func(listing Listing) bool { return !isUserAdded(listing.ID) }),
	}
	if !list.HasMapData {
		list.HasMapData, err = hasImportedBars(db, center)
	}
	return list, err
}

func matchesFilters(item openapi.Bar, params openapi.ListBarsParams) bool {
	if params.Kind != nil && !slices.Contains(*params.Kind, item.Kind) {
		return false
	}
	if params.Tag != nil && slices.ContainsFunc(*params.Tag, func(tag openapi.BarTag) bool { return !slices.Contains(item.Tags, tag) }) {
		return false
	}
	return params.OpenAt == nil || item.OpenStatus != openapi.OpenStatusClosed
}

func hasImportedBars(db *gorm.DB, center geo.Point) (bool, error) {
	var hasBars bool
	err := db.Raw("SELECT EXISTS (SELECT FROM bars WHERE ? AND NOT is_hidden AND NOT starts_with(id, ?))",
		MatchNear(mapDataRadiusM, center), userAddedIDPrefix).Scan(&hasBars).Error
	if err != nil {
		return false, fmt.Errorf("check for imported bars: %w", err)
	}
	return hasBars, nil
}
