package osmimport

import (
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/osm"

	"hopline/internal/model"
	"hopline/internal/textnorm"
)

// namedPlace is a place with its folded names. The first is the primary name.
type namedPlace struct {
	model.Place
	searchNames []string
}

// getPlaceKind returns the empty string for anything but a neighbourhood or a rail station.
func getPlaceKind(tags osm.Tags) string {
	switch tags.Find("place") {
	case "borough", "suburb", "quarter", "neighbourhood":
		return model.PlaceKindNeighbourhood
	}
	if railway := tags.Find("railway"); railway == "station" || railway == "halt" {
		return model.PlaceKindStation
	}
	return ""
}

// newPlace leaves the region, country and time zone to the database, which takes them from the nearest town.
func newPlace(source *feature) namedPlace {
	name := getName(source.tags)
	names := []string{name}
	for _, tag := range source.tags {
		if tag.Key == "alt_name" || tag.Key == "short_name" || isTranslatedNameKey(tag.Key) {
			names = append(names, strings.Split(tag.Value, ";")...)
		}
	}
	population, err := strconv.ParseUint(source.tags.Find("population"), 10, 31)
	if err != nil {
		population = 0
	}
	return namedPlace{
		Place: model.Place{
			ID:         source.id,
			Kind:       getPlaceKind(source.tags),
			Name:       name,
			Lat:        source.point.Lat,
			Lon:        source.point.Lon,
			Population: int(population),
		},
		searchNames: foldNames(names),
	}
}

// isTranslatedNameKey accepts name:sv and name:ja-Latn, but not name:etymology.
func isTranslatedNameKey(key string) bool {
	suffix, isName := strings.CutPrefix(key, "name:")
	language, _, _ := strings.Cut(suffix, "-")
	return isName && len(language) == 2
}

// foldNames returns the distinct non-empty folded names in their original order.
func foldNames(names []string) []string {
	var searchNames []string
	for _, name := range names {
		if folded := textnorm.Fold(name); folded != "" && !slices.Contains(searchNames, folded) {
			searchNames = append(searchNames, folded)
		}
	}
	return searchNames
}
