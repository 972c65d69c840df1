package osmimport

import (
	"cmp"
	"strings"

	"github.com/paulmach/osm"

	"hopline/internal/streettile"
)

// isWalkable reports whether a way is open to pedestrians. The foot tag overrides the access tag.
func isWalkable(tags osm.Tags) bool {
	if isFootAccessDenied(tags) {
		return false
	}
	switch highway := tags.Find("highway"); highway {
	case "":
		return tags.Find("railway") == "platform" || tags.Find("man_made") == "pier"
	case "footway", "path", "steps", "pedestrian", "service", "track", "platform", "cycleway", "bridleway", "corridor":
		return true
	case "construction", "proposed", "abandoned", "razed":
		return false
	default:
		return isRoad(highway) && tags.Find("motorroad") != "yes" || isFootAccessGranted(tags)
	}
}

func isRoad(highway string) bool {
	switch strings.TrimSuffix(highway, "_link") {
	case "trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street", "road":
		return true
	default:
		return false
	}
}

func isFootAccessDenied(tags osm.Tags) bool {
	switch cmp.Or(tags.Find("foot"), tags.Find("access")) {
	case "no", "private", "agricultural", "forestry", "delivery":
		return true
	default:
		return false
	}
}

func isFootAccessGranted(tags osm.Tags) bool {
	foot := tags.Find("foot")
	return foot == "yes" || foot == "designated" || foot == "permissive"
}

// isBlockingBarrier reports whether a node, such as a private gate, interrupts the ways through it.
func isBlockingBarrier(tags osm.Tags) bool {
	return tags.HasTag("barrier") && isFootAccessDenied(tags)
}

func getStreetFlags(tags osm.Tags) streettile.Flags {
	var flags streettile.Flags
	if isRoad(tags.Find("highway")) {
		flags |= streettile.FlagRoad
	}
	isUnderground := isTagSet(tags, "tunnel") && tags.Find("tunnel") != "building_passage" ||
		isTagSet(tags, "indoor") || tags.Find("highway") == "corridor" ||
		strings.HasPrefix(tags.Find("layer"), "-") || strings.HasPrefix(tags.Find("level"), "-")
	switch {
	case isUnderground:
		flags |= streettile.FlagUnderground
	case !isTagSet(tags, "bridge"):
		flags |= streettile.FlagSurface
	}
	return flags
}

// isTagSet reports whether key is present with a value other than "no".
func isTagSet(tags osm.Tags, key string) bool {
	value := tags.Find(key)
	return value != "" && value != "no"
}
