package visibility_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// audit reads every GET operation as one viewer and looks for traces of hidden stops.
type audit struct {
	server *servertest.Server
	viewer servertest.User
	crawl  *servertest.Crawl
	rival  servertest.User
	// directoryReplies holds, by bar id, the directory's replies about that bar before the race began.
	directoryReplies map[string][]string
}

// listDirectoryPaths returns the requests of the public bar directory, by operation id. Their
// replies name any bar, so they must instead be the same as without the race.
func listDirectoryPaths(bar model.Bar) map[string]string {
	return map[string]string{
		"listBars":     fmt.Sprintf("/bars?lat=%f&lon=%f&radius=100", bar.Lat, bar.Lon),
		"getBar":       "/bars/" + bar.ID,
		"searchPlaces": "/places?q=" + url.QueryEscape(bar.Name),
	}
}

func newAudit(server *servertest.Server, viewer, rival servertest.User, bars []model.Bar) *audit {
	a := &audit{server: server, viewer: viewer, rival: rival, directoryReplies: map[string][]string{}}
	for _, bar := range bars {
		a.directoryReplies[bar.ID] = a.readDirectory(bar)
	}
	return a
}

func (a *audit) readDirectory(bar model.Bar) []string {
	var replies []string
	for _, path := range listDirectoryPaths(bar) {
		replies = append(replies, string(a.viewer.Get(path).Body))
	}
	return replies
}

// listPaths returns a request for every GET operation outside the directory, new ones included.
func (a *audit) listPaths() []string {
	t := a.server.T
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	replacer := strings.NewReplacer("{crawlId}", a.crawl.ID.String(), "{userId}", a.rival.ID.String(), "{joinCode}", *a.crawl.JoinCode)
	paths := []string{"/crawls?state=cancelled", "/leaderboard?period=all", "/join/" + *a.crawl.JoinCode}
	for template, item := range spec.Paths.Map() {
		if item.Get == nil || isDirectoryOperation(item.Get.OperationID) {
			continue
		}
		path := replacer.Replace(template)
		require.NotContains(t, path, "{", "give the audit a value for this path parameter")
		paths = append(paths, path)
	}
	return paths
}

// isDirectoryOperation ignores case, because the embedded specification capitalises operation ids.
func isDirectoryOperation(operationID string) bool {
	for directoryID := range listDirectoryPaths(model.Bar{}) {
		if strings.EqualFold(directoryID, operationID) {
			return true
		}
	}
	return false
}

func (a *audit) readEverything() string {
	var text strings.Builder
	for _, path := range a.listPaths() {
		response := a.viewer.Get(path)
		assert.NotContains(a.server.T, []int{http.StatusBadRequest, http.StatusTooManyRequests, http.StatusInternalServerError},
			response.Status, "GET %s: %s", path, response.Body)
		// A calendar folds long lines, which could split a name.
		text.WriteString(strings.ReplaceAll(string(response.Body), "\r\n ", "") + "\n")
	}
	return text.String()
}

// checkStage fails when a reply holds anything of the stops from firstHiddenPosition on, or a clue
// from firstLockedCluePosition on. It also requires the earlier stops and clues, to show that it can see them.
func (a *audit) checkStage(stage string, firstHiddenPosition, firstLockedCluePosition int) {
	t := a.server.T
	t.Helper()
	var stops []model.Stop
	require.NoError(t, a.server.DB.Preload("Bar").Order("position").Find(&stops, "crawl_id = ?", a.crawl.ID).Error)
	text := a.readEverything()
	for position, stop := range stops {
		isClueShown := strings.Contains(text, encodeJSON(stop.Clue))
		assert.Equal(t, position < firstLockedCluePosition, isClueShown, "%s: clue %d shown", stage, position+1)
		for label, value := range a.listDetails(stop) {
			assert.Equal(t, position < firstHiddenPosition, strings.Contains(text, value), "%s: %s of stop %d shown", stage, label, position+1)
		}
		if position >= firstHiddenPosition {
			assert.ElementsMatch(t, a.directoryReplies[stop.BarID], a.readDirectory(*stop.Bar), "%s: directory entry of stop %d", stage, position+1)
		}
	}
	assert.Equal(t, firstHiddenPosition == len(stops), strings.Contains(text, `"routeGeometry"`), "%s: route shown", stage)
	assert.Equal(t, firstHiddenPosition == len(stops), strings.Contains(text, `"routeDistanceM"`), "%s: route length shown", stage)
}

// listDetails returns each value that would betray stop, as it appears in JSON.
func (a *audit) listDetails(stop model.Stop) map[string]string {
	details := map[string]string{
		"bar id":    encodeJSON(stop.BarID),
		"name":      encodeJSON(stop.Bar.Name),
		"latitude":  fmt.Sprint(stop.Bar.Lat)[:7],
		"challenge": encodeJSON(stop.ChallengeText),
	}
	if stop.Bar.OpeningHours != nil {
		details["hours"] = encodeJSON(*stop.Bar.OpeningHours)
	}
	if stop.Position > 0 {
		details["leg"] = encodeJSON(stop.LegGeometry)
	}
	var photoKeys []string
	require.NoError(a.server.T, a.server.DB.Table("photos").Where("stop_id = ?", stop.ID).Pluck("storage_key", &photoKeys).Error)
	for _, key := range photoKeys {
		details["photo "+key] = key
	}
	return details
}

// encodeJSON returns text as it appears inside a JSON string.
func encodeJSON(text string) string {
	encoded, _ := json.Marshal(text)
	return strings.Trim(string(encoded), `"`)
}
