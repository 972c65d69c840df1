package clue_test

import (
	"cmp"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/clue"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
	"hopline/internal/textnorm"
)

func draftClues(server *servertest.Server, stops ...model.Bar) []openapi.ClueDraft {
	var input openapi.ClueDraftInput
	for _, stop := range stops {
		input.BarIds = append(input.BarIds, stop.ID)
	}
	return servertest.Decode[openapi.ClueDraftList](server.SignIn("alex").Post("/clue-drafts", input)).Items
}

func TestClueGivesTheWayKindStreetAndInitials(t *testing.T) {
	server := servertest.New(t)
	first := server.InsertBar(servertest.HelsinkiCenter, model.Bar{Name: "Kaisla", Kind: model.BarKindBar})
	second := server.InsertBar(servertest.OffsetEast(310), model.Bar{Name: "King's Head", Street: new("Vilhonkatu")})

	drafts := draftClues(server, first, second)

	assert.Equal(t, "Look for a bar. The sign reads “K•••••”.", drafts[0].Clue)
	assert.Equal(t, "Head about 300 m east, as the crow flies. Look for a pub. It's on Vilhonkatu. The sign reads “K•••• H•••”.", drafts[1].Clue)
}

func TestClueRevealsMoreLettersWhenANeighbourFits(t *testing.T) {
	server := servertest.New(t)
	target := server.InsertBar(servertest.HelsinkiCenter, model.Bar{Name: "Kaisla"})
	server.InsertBar(servertest.OffsetEast(200), model.Bar{Name: "Kallio"})

	assert.Contains(t, draftClues(server, target)[0].Clue, "K••••A")
}

func TestClueTellsBranchesOfAChainApart(t *testing.T) {
	server := servertest.New(t)
	target := server.InsertBar(servertest.HelsinkiCenter, model.Bar{Name: "Hub"})
	server.InsertBar(geo.Offset(servertest.HelsinkiCenter, 0, 100), model.Bar{Name: "Hub"})

	assert.Contains(t, draftClues(server, target)[0].Clue, "2 places fit: pick the one furthest south.")
}

func TestClueLeavesOutAStreetThatContainsTheName(t *testing.T) {
	server := servertest.New(t)
	target := server.InsertBar(servertest.HelsinkiCenter, model.Bar{Name: "Kaleva", Street: new("Kalevankatu")})

	assert.Equal(t, "Look for a pub. The sign reads “K•••••”.", draftClues(server, target)[0].Clue)
}

func TestLongestCrawlGetsDifferentChallengesWithoutDrinking(t *testing.T) {
	for range 20 {
		challenges := clue.DealChallenges(18)

		assert.Len(t, slices.Compact(slices.Sorted(slices.Values(challenges))), 18)
		assert.NotRegexp(t, `(?i)\b(drink|shots?|sips?|chug|pints?|beer|order|buy)\b`, strings.Join(challenges, " "))
	}
}

func TestCluesAreUniqueInHelsinki(t *testing.T) {
	db := servertest.NewDatabase(t)
	servertest.LoadHelsinki(t, db)
	checkEveryBar(t, db)
}

func TestCluesAreUniqueInBerlinAndTokyo(t *testing.T) {
	for _, fileName := range []string{"berlin.osm.pbf", "tokyo_shibuya.osm.pbf"} {
		t.Run(fileName, func(t *testing.T) {
			db := servertest.NewDatabase(t)
			servertest.ImportTestData(t, db, fileName, true)
			checkEveryBar(t, db)
		})
	}
}

// checkEveryBar drafts each bar's clue as a first stop, after its nearest neighbour and after a farther one.
func checkEveryBar(t *testing.T, db *gorm.DB) {
	var bars []model.Bar
	require.NoError(t, db.Find(&bars).Error)
	require.NotEmpty(t, bars)

	for _, target := range bars {
		getDistanceM := func(bar model.Bar) float64 { return geo.DistanceM(target.Point(), bar.Point()) }
		neighbours := slices.DeleteFunc(slices.Clone(bars), func(bar model.Bar) bool { return getDistanceM(bar) > 1500 })
		slices.SortFunc(neighbours, func(a, b model.Bar) int { return cmp.Compare(getDistanceM(a), getDistanceM(b)) })

		for _, previous := range []*model.Bar{nil, &neighbours[min(1, len(neighbours)-1)], &neighbours[len(neighbours)/2]} {
			text, fittingNames := clue.DraftAndListFitting(target, previous, neighbours)

			assert.Equal(t, []string{target.Name}, fittingNames, text)
			assert.NotContains(t, " "+textnorm.Fold(text)+" ", " "+target.SearchName+" ")
			assert.NotEmpty(t, text, target.Name)
			assert.LessOrEqual(t, utf8.RuneCountInString(text), 300)
		}
	}
}
