package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/servertest"
)

// The tests in this file use plain JSON instead of the generated types, so renaming a stable field fails them.

func decodeFields(response servertest.Response) fields {
	return servertest.Decode[fields](response)
}

func listObjects(object fields, name string) []fields {
	var objects []fields
	for _, item := range object[name].([]any) {
		objects = append(objects, item.(fields))
	}
	return objects
}

func assertHasFields(t *testing.T, object fields, names ...string) {
	t.Helper()
	for _, name := range names {
		assert.Contains(t, object, name)
	}
}

func listNearbyBars(user servertest.User) []fields {
	return listObjects(decodeFields(user.Get("/bars?lat=60.1699&lon=24.9445&radius=1000&kind=pub")), "items")
}

// publishTwoStops returns an upcoming crawl at the first two of bars, and its path.
func publishTwoStops(organiser servertest.User, mode string, bars []fields) (crawl fields, path string) {
	draft := decodeFields(organiser.Post("/crawls", fields{
		"title": "Friday", "mode": mode, "startAt": servertest.StartTime, "teams": []fields{{"name": "Owls"}, {"name": "Foxes"}},
		"stops": []fields{
			{"barId": bars[0]["id"], "minutes": 30},
			{"barId": bars[1]["id"], "minutes": 30, "par": 2, "clue": "Next door", "challengeText": "Wave"},
		},
	}))
	path = "/crawls/" + draft["id"].(string)
	return decodeFields(organiser.Post(path+"/publish", nil)), path
}

func TestStableNamesOfDiscovery(t *testing.T) {
	alex := newEnvironment(t).SignIn("alex")
	bars := listNearbyBars(alex)

	places := decodeFields(alex.Get("/places?q=helsinki"))
	route := decodeFields(alex.Post("/routes", fields{"barIds": []any{bars[0]["id"], bars[1]["id"]}}))

	assertHasFields(t, bars[0], "id", "name", "kind", "lat", "lon", "fetchedAt", "distanceM", "openStatus")
	assertHasFields(t, listObjects(places, "items")[0], "name", "region", "country", "lat", "lon")
	assertHasFields(t, route, "distanceM", "durationS", "geometry", "isEstimate", "legs")
}

func TestStableNamesOfTheGenerator(t *testing.T) {
	alex := newEnvironment(t).SignIn("alex")
	candidates := []fields{{"id": "b-1042", "name": "Unknown", "kind": "pub", "distanceM": 12.5}}
	for _, bar := range listNearbyBars(alex)[:10] {
		candidates = append(candidates, fields{"id": bar["id"], "name": bar["name"], "kind": bar["kind"], "distanceM": bar["distanceM"]})
	}

	draft := decodeFields(alex.Post("/crawls/generate", fields{
		"vibe": "mixed", "stopCount": 3, "startAt": servertest.StartTime, "lat": 60.1699, "lon": 24.9445, "bars": candidates,
	}))

	assert.Equal(t, "draft", draft["state"])
	assertHasFields(t, draft, "id", "joinCode", "teams")
	assertHasFields(t, listObjects(draft, "stops")[2], "id", "barId")
	assert.Equal(t, "cancelled", decodeFields(alex.Post("/crawls/"+draft["id"].(string)+"/cancel", nil))["state"])
}

func TestStableNamesOfARace(t *testing.T) {
	server := newEnvironment(t)
	alex, mia, jon := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon")
	bars := listNearbyBars(alex)
	crawl, path := publishTwoStops(alex, "race", bars)
	teams := listObjects(crawl, "teams")

	assert.Equal(t, crawl["id"], decodeFields(mia.Post("/crawls/join", fields{"joinCode": crawl["joinCode"]}))["id"])
	mia.Post("/crawls/join", fields{"joinCode": crawl["joinCode"], "teamId": teams[0]["id"]}).RequireSuccess()
	jon.Post("/crawls/join", fields{"joinCode": crawl["joinCode"], "teamId": teams[1]["id"]}).RequireSuccess()
	assert.Equal(t, "live", decodeFields(alex.Post(path+"/start", nil))["state"])
	mia.Post(path+"/sabotages", fields{"toTeamId": teams[1]["id"]}).RequireSuccess()
	for _, bar := range bars[:2] {
		checkIn := fields{"crawlId": crawl["id"], "lat": bar["lat"], "lon": bar["lon"], "accuracyM": 8.5}
		assertHasFields(t, decodeFields(mia.Post("/check-ins", checkIn)), "id")
	}

	mia.Get(path + "/live").RequireSuccess()
	assert.Equal(t, teams[0]["id"], decodeFields(mia.Get(path + "/results"))["winnerTeamId"])
	assert.EqualValues(t, 70, decodeFields(mia.Get("/me"))["pointsTotal"])
}

func TestStableNamesOfAGolfRound(t *testing.T) {
	server := newEnvironment(t)
	alex := server.SignIn("alex")
	bars := listNearbyBars(alex)
	crawl, path := publishTwoStops(alex, "golf", bars)
	stopPath := path + "/stops/" + listObjects(crawl, "stops")[1]["id"].(string)
	alex.Post(path+"/start", nil).RequireSuccess()

	changed := decodeFields(alex.Put(stopPath+"/bar", fields{"barId": bars[2]["id"]}))
	alex.Put(stopPath+"/golf-score", fields{"sips": 4, "occurredAt": servertest.StartTime}).RequireSuccess()
	alex.SendFile(http.MethodPost, path+"/photos", servertest.NewJPEG(t, 8, 8), map[string]string{"caption": "Hello"}).RequireSuccess()
	server.Clock.Advance(time.Hour)
	alex.Post(path+"/end", nil).RequireSuccess()

	assert.Equal(t, bars[2]["id"], listObjects(changed, "stops")[1]["barId"])
	assertHasFields(t, listObjects(decodeFields(alex.Get(path+"/photos")), "items")[0], "id", "storageKey", "url")
	players := listObjects(decodeFields(alex.Get(path+"/results")), "players")
	require.Len(t, players, 1)
	assert.Subset(t, players[0], fields{"userId": alex.ID.String(), "rank": 1.0, "golfScore": 5.0})
}

func TestStableNamesOfFriendsAndActivity(t *testing.T) {
	server := newEnvironment(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	bar := listNearbyBars(alex)[0]

	friendship := decodeFields(alex.Post("/friendships", fields{"username": "mia"}))
	mia.Post("/friendships/"+friendship["id"].(string)+"/accept", nil).RequireSuccess()
	mia.Post("/check-ins", fields{"barId": bar["id"], "lat": bar["lat"], "lon": bar["lon"], "accuracyM": 10}).RequireSuccess()

	assert.Len(t, listObjects(decodeFields(alex.Get("/feed")), "items"), 1)
	for _, period := range []string{"week", "all"} {
		leader := listObjects(decodeFields(alex.Get("/leaderboard?period="+period)), "items")[0]
		assert.Subset(t, leader, fields{"userId": mia.ID.String(), "points": 10.0})
	}
}
