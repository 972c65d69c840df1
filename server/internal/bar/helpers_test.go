package bar_test

import (
	"fmt"

	"hopline/internal/geo"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

var center = servertest.HelsinkiCenter

func listNearby(user servertest.User, point geo.Point, query string) openapi.NearbyBarList {
	return servertest.Decode[openapi.NearbyBarList](user.Get(fmt.Sprintf("/bars?lat=%f&lon=%f&%s", point.Lat, point.Lon, query)))
}

func listNames(bars []openapi.Bar) []string {
	var names []string
	for _, bar := range bars {
		names = append(names, bar.Name)
	}
	return names
}

func getDetail(user servertest.User, barID string) openapi.BarDetail {
	return servertest.Decode[openapi.BarDetail](user.Get("/bars/" + barID))
}

func checkIn(user servertest.User, barID string, point geo.Point) {
	user.Post("/check-ins", openapi.CheckInInput{BarID: &barID, Lat: point.Lat, Lon: point.Lon, AccuracyM: 10}).RequireSuccess()
}

func publishCrawl(organiser servertest.User, input openapi.CrawlInput) openapi.Crawl {
	draft := servertest.Decode[openapi.Crawl](organiser.Post("/crawls", input))
	return servertest.Decode[openapi.Crawl](organiser.Post("/crawls/"+draft.ID.String()+"/publish", nil))
}

func joinCrawl(user servertest.User, crawl openapi.Crawl) {
	user.Post("/crawls/join", map[string]any{"joinCode": crawl.JoinCode}).RequireSuccess()
}
