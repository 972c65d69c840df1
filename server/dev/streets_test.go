package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/geo"
	"hopline/internal/servertest"
)

func newStreetsServer(t *testing.T) *servertest.Server {
	server := servertest.New(t)
	server.Router.GET("/dev/streets", newStreetsHandler(server.DB))
	return server
}

func TestStreetsListsRoadsAndFootwaysInTheBoxWithoutTunnels(t *testing.T) {
	server := newStreetsServer(t)
	west, east := geo.Point{Lat: 60.171, Lon: 24.941}, geo.Point{Lat: 60.171, Lon: 24.942}
	new(servertest.OSMFile).AddNode(1, west).AddNode(2, east).
		AddNode(3, geo.Point{Lat: 60.178, Lon: 24.941}).AddNode(4, geo.Point{Lat: 60.179, Lon: 24.941}).
		AddWay(1, []int{1, 2}, "highway=residential").
		AddWay(2, []int{2, 1}, "highway=footway").
		AddWay(3, []int{1, 2}, "highway=footway", "tunnel=yes").
		AddWay(4, []int{3, 4}, "highway=residential").
		Import(t, server.DB, "test", 2020)

	reply := servertest.Decode[streetsReply](server.NewClient("").Get("/dev/streets?minLat=60.17&minLon=24.94&maxLat=60.175&maxLon=24.95"))

	assert.Equal(t, []string{geo.EncodePolyline([]geo.Point{west, east})}, reply.Major)
	assert.Equal(t, []string{geo.EncodePolyline([]geo.Point{east, west})}, reply.Items)
}

func TestStreetsRefusesAMissingOrOversizedBox(t *testing.T) {
	client := newStreetsServer(t).NewClient("")
	for _, query := range []string{"", "minLat=60&minLon=24&maxLat=61&maxLon=25", "minLat=NaN&minLon=24&maxLat=60&maxLon=24.1"} {
		client.Get("/dev/streets?"+query).RequireError(http.StatusBadRequest, "invalid_box")
	}
}
