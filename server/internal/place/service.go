// Package place searches towns, neighbourhoods, stations and bars by name.
package place

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"gorm.io/gorm"

	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/textnorm"
)

const maxResultCount = 12

// Service implements GET /places.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Search returns the best matches for params.Q, ranked by match, size and nearness to params.Lat and params.Lon.
func (s *Service) Search(ctx context.Context, viewerID uuid.UUID, params openapi.SearchPlacesParams) (openapi.PlaceList, error) {
	db := s.DB.WithContext(ctx)
	query := parseQuery(params.Q)
	if len(query.name) == 0 {
		return openapi.PlaceList{Items: []openapi.Place{}}, nil
	}
	var origin *geo.Point
	if params.Lat != nil && params.Lon != nil {
		origin = &geo.Point{Lat: *params.Lat, Lon: *params.Lon}
	}

	matches, err := loadMatches(db, viewerID, query, origin)
	if err != nil {
		return openapi.PlaceList{}, err
	}
	// A qualifier can promote any match, so it needs the town of every bar.
	if query.qualifier == "" {
		matches = matches[:min(len(matches), maxResultCount)]
	}
	items := make([]openapi.Place, len(matches))
	for index, match := range matches {
		items[index] = openapi.Place{
			ID: match.ID, Kind: openapi.PlaceKind(match.Kind), Name: match.Name,
			Region: match.Region, Country: match.Country, Lat: match.Lat, Lon: match.Lon,
		}
	}
	if err := s.attachBars(db, items, origin); err != nil {
		return openapi.PlaceList{}, err
	}
	if query.qualifier != "" {
		items = promoteQualified(items, query.qualifier)
	}
	return openapi.PlaceList{Items: items[:min(len(items), maxResultCount)]}, nil
}

// attachBars gives each item of kind bar its bar, and its nearest town as the region.
func (s *Service) attachBars(db *gorm.DB, items []openapi.Place, origin *geo.Point) error {
	itemsByBarID := map[string]*openapi.Place{}
	var barIDs []string
	for index, item := range items {
		if item.Kind == openapi.PlaceKindBar {
			itemsByBarID[item.ID] = &items[index]
			barIDs = append(barIDs, item.ID)
		}
	}
	if len(barIDs) == 0 {
		return nil
	}

	listings, err := bar.LoadListings(db.Where("bars.id IN ?", barIDs))
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	for _, listing := range listings {
		converted := listing.ToAPI(now)
		if origin != nil {
			converted.DistanceM = new(int(math.Round(geo.DistanceM(*origin, listing.Point()))))
		}
		itemsByBarID[listing.ID].Bar = &converted
	}

	var towns []model.Place
	err = db.Raw(`SELECT bars.id, town.name, town.country FROM bars, find_nearest_town(bars.lat, bars.lon) AS town
		WHERE bars.id IN ?`, barIDs).Scan(&towns).Error
	if err != nil {
		return fmt.Errorf("load towns of bars: %w", err)
	}
	for _, town := range towns {
		itemsByBarID[town.ID].Region, itemsByBarID[town.ID].Country = town.Name, town.Country
	}
	return nil
}

// promoteQualified moves the items whose region or country starts with qualifier to the front.
func promoteQualified(items []openapi.Place, qualifier string) []openapi.Place {
	var qualified, others []openapi.Place
	for _, item := range items {
		labels := []string{item.Region, item.Country}
		if country, err := language.ParseRegion(item.Country); err == nil {
			labels = append(labels, display.English.Regions().Name(country))
		}
		if slices.ContainsFunc(labels, func(label string) bool { return strings.HasPrefix(textnorm.Fold(label), qualifier) }) {
			qualified = append(qualified, item)
		} else {
			others = append(others, item)
		}
	}
	return append(append([]openapi.Place{}, qualified...), others...)
}
