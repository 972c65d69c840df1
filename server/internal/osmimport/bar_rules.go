package osmimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"hopline/internal/model"
	"hopline/internal/textnorm"
)

var barKindsByAmenity = map[string]string{
	"pub":        model.BarKindPub,
	"bar":        model.BarKindBar,
	"nightclub":  model.BarKindClub,
	"biergarten": model.BarKindOther,
}

// cocktailWords are folded stems of "cocktail" in several languages.
var cocktailWords = []string{"cocktail", "coctel", "coquetel", "koktail", "koktajl", "kokteyl", "коктеил", "カクテル", "칵테일"}

func isBar(tags osm.Tags) bool {
	return barKindsByAmenity[tags.Find("amenity")] != ""
}

// isClosedForGood ignores lifecycle prefixes such as disused:amenity, which describe a previous tenant.
func isClosedForGood(tags osm.Tags) bool {
	hours := strings.ToLower(getText(tags, "opening_hours"))
	return isTagSet(tags, "disused") || isTagSet(tags, "abandoned") || hours == "closed" || hours == "off"
}

// newBar derives every field except the time zone and the snapshot time, which the database supplies.
func newBar(source *feature) model.Bar {
	tags := source.tags
	name := getName(tags)
	kind := barKindsByAmenity[tags.Find("amenity")]
	if kind == model.BarKindBar && isServingCocktails(tags) {
		kind = model.BarKindCocktail
	}
	street := cmp.Or(getText(tags, "addr:street"), getText(tags, "addr:place"))
	return model.Bar{
		ID:           source.id,
		Name:         name,
		SearchName:   textnorm.Fold(name),
		Kind:         kind,
		Lat:          source.point.Lat,
		Lon:          source.point.Lon,
		OpeningHours: getOptionalText(getText(tags, "opening_hours")),
		Address:      getOptionalText(formatAddress(tags, street)),
		Street:       getOptionalText(street),
		MapTags:      getMapTags(tags),
	}
}

func formatAddress(tags osm.Tags, street string) string {
	if street == "" {
		return getText(tags, "addr:full")
	}
	address := strings.TrimSpace(street + " " + getText(tags, "addr:housenumber"))
	if city := getText(tags, "addr:city"); city != "" {
		return address + ", " + city
	}
	return address
}

func getMapTags(tags osm.Tags) []string {
	wheelchair := tags.Find("wheelchair")
	mapTags := []string{}
	for mapTag, isPresent := range map[string]bool{
		model.MapTagOutdoorSeating: isTagSet(tags, "outdoor_seating") || isTagSet(tags, "beer_garden") || tags.Find("amenity") == "biergarten",
		model.MapTagStepFree:       wheelchair == "yes" || wheelchair == "designated",
		model.MapTagFood:           isServingFood(tags),
		model.MapTagHappyHour:      isTagSet(tags, "happy_hours") || isTagSet(tags, "happy_hour"),
		model.MapTagCocktails:      isServingCocktails(tags),
	} {
		if isPresent {
			mapTags = append(mapTags, mapTag)
		}
	}
	slices.Sort(mapTags)
	return mapTags
}

func isServingFood(tags osm.Tags) bool {
	if tags.HasTag("food") {
		return isTagSet(tags, "food")
	}
	return isTagSet(tags, "cuisine") && !strings.HasPrefix(tags.Find("cuisine"), "cocktail")
}

func isServingCocktails(tags osm.Tags) bool {
	if isTagSet(tags, "cocktails") || isTagSet(tags, "drink:cocktail") || isTagSet(tags, "drink:cocktails") {
		return true
	}
	text := textnorm.Fold(getName(tags) + " " + tags.Find("bar") + " " + tags.Find("cuisine"))
	return slices.ContainsFunc(cocktailWords, func(word string) bool { return strings.Contains(text, word) })
}

func getName(tags osm.Tags) string {
	return cmp.Or(getText(tags, "name"), getText(tags, "name:en"))
}

// getText returns the value of key as one line of valid UTF-8.
func getText(tags osm.Tags, key string) string {
	return textnorm.CleanLine(tags.Find(key))
}

func getOptionalText(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
