//go:build services

package faulttest

import (
	"context"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
)

// writeLoad counts the outcomes of concurrent writers.
type writeLoad struct {
	createdCount     atomic.Int64
	unavailableCount atomic.Int64
}

// createDrafts creates drafts until ctx ends. Like the app's queue, it repeats a request with the same key after a 503.
func (l *writeLoad) createDrafts(ctx context.Context, user client, input openapi.CrawlInput) {
	for index := 0; ctx.Err() == nil; index++ {
		for user.t.Context().Err() == nil {
			reply := user.withIdempotencyKey(fmt.Sprint(index)).post("/crawls", input)
			time.Sleep(20 * time.Millisecond)
			if reply.status == http.StatusCreated {
				l.createdCount.Add(1)
				break
			}
			if !assert.Equal(user.t, http.StatusServiceUnavailable, reply.status, "body: %s", reply.body) {
				return
			}
			l.unavailableCount.Add(1)
		}
	}
}

func TestServerRecoversFromAPostgreSQLRestartUnderLoad(t *testing.T) {
	t.Parallel()
	postgreSQL := startCluster(t)
	d := newDeployment(t, postgreSQL.createDatabase("hopline"))
	server := d.startReplica()
	var load writeLoad
	var writers sync.WaitGroup
	t.Cleanup(writers.Wait)
	ctx, stopLoad := context.WithCancel(t.Context())
	defer stopLoad()
	var users []client
	for index := range 8 {
		users = append(users, d.signUp(server, fmt.Sprintf("writer%d", index)))
	}
	input := openapi.CrawlInput{Title: "Draft", Mode: openapi.CrawlModePlain, Stops: []openapi.StopInput{{BarID: users[0].listBars(1)[0].ID}}}
	for _, user := range users {
		writers.Go(func() { load.createDrafts(ctx, user, input) })
	}
	waitUntil(t, "writes succeed", func() bool { return load.createdCount.Load() >= 40 })

	postgreSQL.crash()
	waitUntil(t, "writes get 503", func() bool { return load.unavailableCount.Load() >= 40 })
	server.get("/healthz").requireError(http.StatusServiceUnavailable, "unavailable")
	countBeforeRecovery := load.createdCount.Load()
	postgreSQL.start()
	waitUntil(t, "writes succeed again", func() bool { return load.createdCount.Load() >= countBeforeRecovery+40 })
	stopLoad()
	writers.Wait()

	var storedCount int64
	require.NoError(t, d.openDatabase().Table("crawls").Count(&storedCount).Error)
	assert.Equal(t, load.createdCount.Load(), storedCount)
}

func TestDumpRestoresIntoAWorkingServer(t *testing.T) {
	t.Parallel()
	postgreSQL := startCluster(t)
	d := newDeployment(t, postgreSQL.createDatabase("original"))
	original := d.startReplica()
	alex := d.signUp(original, "alex")
	crawl := alex.startPlainCrawl()
	alex.checkIn(*crawl.Stops[0].Bar).requireSuccess()
	photo := decode[openapi.Photo](alex.uploadPhoto(crawl))

	dumpPath := filepath.Join(t.TempDir(), "hopline.dump")
	runCommand(t, exec.Command("pg_dump", "--format=custom", "--compress=0", "--file", dumpPath, d.databaseURL))
	original.kill()
	d.databaseURL = postgreSQL.createDatabase("restored")
	runCommand(t, exec.Command("pg_restore", "--exit-on-error", "--no-owner", "--dbname", d.databaseURL, dumpPath))
	alex = alex.withReplica(d.startReplica())

	alex.checkIn(*crawl.Stops[1].Bar).requireSuccess()
	assert.Equal(t, 20, alex.getPointsTotal())
	route := decode[openapi.Route](alex.post("/routes", fields{"barIds": []*string{crawl.Stops[0].BarID, crawl.Stops[1].BarID}}))
	assert.Equal(t, *crawl.RouteGeometry, route.Geometry)
	restoredPhoto := decode[openapi.PhotoList](alex.get(getCrawlPath(crawl) + "/photos")).Items[0]
	assert.Equal(t, photo.ID, restoredPhoto.ID)
	client{t: t, baseURL: restoredPhoto.URL}.get("").requireSuccess()
}
