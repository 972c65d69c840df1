package bar

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// Listing is a bar with the tags that at least one user has voted for.
type Listing struct {
	model.Bar
	VoteTags []string
}

// ToAPI converts the listing to the API form, with its open status at instant.
func (l Listing) ToAPI(instant time.Time) openapi.Bar {
	return ToAPI(l.Bar, instant, l.VoteTags...)
}

// MatchDiscoverable is the condition for the bars that lists and search show to viewerID.
func MatchDiscoverable(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("(NOT bars.is_hidden AND (bars.is_public OR bars.created_by = ?))", viewerID)
}

// MatchNear is the indexed condition for the bars in the bounding boxes of the circles around centers.
func MatchNear(radiusM float64, centers ...geo.Point) clause.Expr {
	var conditions []string
	var values []any
	for _, center := range centers {
		for _, box := range geo.BoundingBoxes(center, radiusM) {
			conditions = append(conditions, "point(bars.lon, bars.lat) <@ box(point(?, ?), point(?, ?))")
			values = append(values, box.MinLon, box.MinLat, box.MaxLon, box.MaxLat)
		}
	}
	return gorm.Expr("("+strings.Join(conditions, " OR ")+")", values...)
}

// LoadListings returns the bars that query selects. It scans the rows itself, because GORM's
// reflection costs more than the query for a few hundred rows.
func LoadListings(query *gorm.DB) (listings []Listing, err error) {
	rows, err := query.Table("bars").Select(`
		bars.id, bars.name, bars.search_name, bars.kind, bars.lat, bars.lon, bars.opening_hours, bars.time_zone,
		bars.address, bars.street, bars.fetched_at, nullif(bars.map_tags, '[]'),
		(SELECT string_agg(DISTINCT tag, ' ') FROM tag_votes WHERE tag_votes.bar_id = bars.id)`).Rows()
	if err != nil {
		return nil, fmt.Errorf("query bars: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for rows.Next() {
		var listing Listing
		var mapTags, voteTags []byte
		err := rows.Scan(&listing.ID, &listing.Name, &listing.SearchName, &listing.Kind, &listing.Lat, &listing.Lon,
			&listing.OpeningHours, &listing.TimeZone, &listing.Address, &listing.Street, &listing.FetchedAt,
			&mapTags, &voteTags)
		if err != nil {
			return nil, fmt.Errorf("scan bar: %w", err)
		}
		if mapTags != nil {
			if err := json.Unmarshal(mapTags, &listing.MapTags); err != nil {
				return nil, fmt.Errorf("decode map_tags of bar %s: %w", listing.ID, err)
			}
		}
		listing.VoteTags = strings.Fields(string(voteTags))
		listings = append(listings, listing)
	}
	return listings, rows.Err()
}
