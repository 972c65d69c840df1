package generator

import (
	"slices"
	"strings"

	"hopline/internal/bar"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// A bonus is the extra walk, in metres, that a sign of the vibe is worth.
const (
	voteBonusM    = 650
	kindBonusM    = 500
	mapTagBonusM  = 400
	keywordBonusM = 300
)

// vibeProfile filters by kind and ranks by the other fields, because map data rarely states a vibe.
type vibeProfile struct {
	title         string
	kinds         []string
	preferredKind string
	voteTag       string
	mapTag        string
	// keywords are folded and match the start of a word of the name.
	keywords []string
}

var vibeProfiles = map[openapi.Vibe]vibeProfile{
	openapi.VibeCheap: {
		title:    "Cheap night",
		kinds:    []string{model.BarKindPub, model.BarKindBar},
		voteTag:  model.VoteTagCheap,
		mapTag:   model.MapTagHappyHour,
		keywords: []string{"pub", "beer", "bier", "olut", "cervec", "kneipe", "eck", "student", "sport", "tap"},
	},
	openapi.VibeCocktails: {
		title:         "Cocktail night",
		kinds:         []string{model.BarKindCocktail, model.BarKindBar},
		preferredKind: model.BarKindCocktail,
		voteTag:       model.VoteTagCocktails,
		mapTag:        model.MapTagCocktails,
		keywords:      []string{"cocktail", "coctel", "lounge", "martini", "speakeasy", "tiki", "rooftop", "sky", "gin", "rum"},
	},
	openapi.VibeDive: {
		title:    "Dive bar night",
		kinds:    []string{model.BarKindPub, model.BarKindBar},
		voteTag:  model.VoteTagDive,
		keywords: []string{"dive", "rock", "punk", "metal", "saloon", "tavern", "cellar", "keller", "kellari", "kneipe", "eck", "corner"},
	},
	openapi.VibeClubbing: {
		title:    "Club night",
		kinds:    []string{model.BarKindClub, model.BarKindCocktail, model.BarKindBar, model.BarKindPub},
		voteTag:  model.VoteTagDancing,
		keywords: []string{"club", "klub", "disco", "dance", "music", "lounge"},
	},
	openapi.VibeMixed: {
		title: "Night out",
		kinds: []string{model.BarKindPub, model.BarKindBar, model.BarKindCocktail, model.BarKindClub, model.BarKindOther},
	},
}

func (p vibeProfile) computeBonusM(listing bar.Listing) float64 {
	bonusM := 0.0
	if slices.Contains(listing.VoteTags, p.voteTag) {
		bonusM += voteBonusM
	}
	if listing.Kind == p.preferredKind {
		bonusM += kindBonusM
	}
	if slices.Contains(listing.MapTags, p.mapTag) {
		bonusM += mapTagBonusM
	}
	if slices.ContainsFunc(p.keywords, func(keyword string) bool { return strings.Contains(" "+listing.SearchName, " "+keyword) }) {
		bonusM += keywordBonusM
	}
	return bonusM
}
