package route_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// insertBars returns the ids of new bars at distancesM east of the centre, in an area without streets.
func insertBars(server *servertest.Server, distancesM ...float64) []string {
	var barIDs []string
	for _, distanceM := range distancesM {
		bar := model.Bar{Name: fmt.Sprint(distanceM), OpeningHours: new("12:00-21:00")}
		barIDs = append(barIDs, server.InsertBar(servertest.OffsetEast(distanceM), bar).ID)
	}
	return barIDs
}

func computeRoute(server *servertest.Server, input openapi.RouteInput) openapi.Route {
	return servertest.Decode[openapi.Route](server.SignIn("alex").Post("/routes", input))
}

func TestRouteFollowsTheStreets(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadHelsinki(t, server.DB)
	var barIDs []string
	require.NoError(t, server.DB.Model(&model.Bar{}).Order("id").Limit(3).Pluck("id", &barIDs).Error)

	route := computeRoute(server, openapi.RouteInput{BarIds: barIDs})

	require.Len(t, route.Legs, 2)
	assert.False(t, route.IsEstimate)
	assert.Equal(t, route.Legs[0].DistanceM+route.Legs[1].DistanceM, route.DistanceM)
	points, err := geo.DecodePolyline(route.Geometry)
	require.NoError(t, err)
	assert.Greater(t, len(points), len(barIDs))
}

func TestRouteWithoutStreetsIsAnEstimate(t *testing.T) {
	server := servertest.New(t)

	assert.True(t, computeRoute(server, openapi.RouteInput{BarIds: insertBars(server, 0, 500)}).IsEstimate)
}

func TestRouteOfOneBarHasNoLegs(t *testing.T) {
	server := servertest.New(t)

	assert.Empty(t, computeRoute(server, openapi.RouteInput{BarIds: insertBars(server, 0), Shorten: new(true)}).Legs)
}

func TestRouteGivesArrivalTimesAndWarnsOfAClosedBar(t *testing.T) {
	server := servertest.New(t)

	route := computeRoute(server, openapi.RouteInput{
		BarIds: insertBars(server, 0, 500), StartAt: &servertest.StartTime, Minutes: &[]int{45, 45},
	})

	stops := *route.Stops
	walk := time.Duration(route.DurationS) * time.Second
	assert.Equal(t, servertest.StartTime.Add(45*time.Minute+walk), stops[1].ArrivalAt)
	assert.False(t, stops[0].IsClosedOnArrival)
	assert.True(t, stops[1].IsClosedOnArrival)
}

func TestShortenReordersTheBarsWithTheirMinutes(t *testing.T) {
	server := servertest.New(t)
	barIDs := insertBars(server, 0, 600, 300)

	route := computeRoute(server, openapi.RouteInput{
		BarIds: barIDs, StartAt: &servertest.StartTime, Minutes: &[]int{10, 20, 30}, Shorten: new(true),
	})

	assert.Equal(t, []string{barIDs[0], barIDs[2], barIDs[1]}, route.BarIds)
	second := (*route.Stops)[1]
	assert.Equal(t, 30*time.Minute, second.LeaveAt.Sub(second.ArrivalAt))
}

func TestRouteRefusesAnUnknownBar(t *testing.T) {
	server := servertest.New(t)
	input := openapi.RouteInput{BarIds: append(insertBars(server, 0), "n-404")}

	server.SignIn("alex").Post("/routes", input).RequireError(http.StatusNotFound, "bar_not_found")
}

func TestRouteRefusesMinutesOfAnotherLength(t *testing.T) {
	server := servertest.New(t)
	input := openapi.RouteInput{BarIds: insertBars(server, 0, 100), StartAt: &servertest.StartTime, Minutes: &[]int{45}}

	server.SignIn("alex").Post("/routes", input).RequireError(http.StatusBadRequest, "invalid_minutes")
}

func TestRouteOfAnUnconfirmedBarIsRefusedToOthersAfterItsCreatorUsedIt(t *testing.T) {
	server := servertest.New(t)
	added := servertest.Decode[openapi.Bar](server.SignIn("alex").Post("/bars", openapi.BarInput{Name: "Cellar", Kind: openapi.BarKindBar}))
	input := openapi.RouteInput{BarIds: []string{added.ID}}
	computeRoute(server, input)

	server.SignIn("mia").Post("/routes", input).RequireError(http.StatusNotFound, "bar_not_found")
}

func TestRepeatedRouteKeepsTheRequestedOrder(t *testing.T) {
	server := servertest.New(t)
	barIDs := insertBars(server, 0, 100, 500)
	forward := computeRoute(server, openapi.RouteInput{BarIds: barIDs})

	backward := computeRoute(server, openapi.RouteInput{BarIds: []string{barIDs[2], barIDs[1], barIDs[0]}})

	assert.Equal(t, forward.Legs[1].DistanceM, backward.Legs[0].DistanceM)
}
