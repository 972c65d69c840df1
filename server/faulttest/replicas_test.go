//go:build services

package faulttest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestTwoReplicasMigrateAnEmptyDatabaseAtOnce(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, startCluster(t).createDatabase("hopline"))

	first, second := d.launchReplica(), d.launchReplica()
	first.waitUntilHealthy()
	second.waitUntilHealthy()

	var repeatedVersions []int
	query := "SELECT version_id FROM goose_db_version GROUP BY version_id HAVING count(*) > 1"
	require.NoError(t, d.openDatabase().Raw(query).Scan(&repeatedVersions).Error)
	assert.Empty(t, repeatedVersions)
	assert.Equal(t, 1, strings.Count(first.readLog()+second.readLog(), "loading the starter dataset"))
	assert.NotEmpty(t, d.signUp(first, "alex").withReplica(second).listBars(1))
}

func TestTwoReplicasShareRateLimits(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	first, second := d.startReplica(), d.startReplica()
	body := fields{"email": "alex@hopline.example"}

	for _, server := range []*replica{first, second, first, second, first} {
		server.post("/auth/email/code", body).requireSuccess()
	}

	second.post("/auth/email/code", body).requireError(http.StatusTooManyRequests, "rate_limited")
}

func TestKilledReplicaLosesAndRepeatsNoWrite(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	killed, survivor := d.startReplica(), d.startReplica()
	organiser := d.signUp(survivor, "organiser")
	bars := organiser.listBars(3)
	crawl := organiser.publishCrawl(openapi.CrawlModeRace, bars, openapi.TeamInput{Name: "Red"}, openapi.TeamInput{Name: "Blue"})
	var racers []client
	for index, server := range []*replica{killed, killed, survivor, survivor} {
		racer := d.signUp(server, fmt.Sprintf("racer%d", index))
		racer.post("/crawls/join", openapi.JoinInput{JoinCode: *crawl.JoinCode, TeamID: &crawl.Teams[index%2].ID}).requireSuccess()
		racers = append(racers, racer)
	}
	organiser.post(getCrawlPath(crawl)+"/start", nil).requireSuccess()
	acknowledged := checkInConcurrently(racers, bars[0])

	// The crawl's row lock holds every request inside its transaction until the replica is dead.
	db := d.openDatabase()
	lock := db.Begin()
	require.NoError(t, lock.Exec("SELECT FROM crawls FOR UPDATE").Error)
	interruptedReplies := make(chan []response, 1)
	go func() { interruptedReplies <- checkInConcurrently(racers, bars[1]) }()
	waitUntil(t, "every request waits for the lock", func() bool {
		var waitingCount int
		db.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&waitingCount)
		return waitingCount == len(racers)
	})
	killed.kill()
	require.NoError(t, lock.Rollback().Error)
	interrupted := <-interruptedReplies
	require.Equal(t, []int{0, 0, http.StatusCreated, http.StatusCreated},
		[]int{interrupted[0].status, interrupted[1].status, interrupted[2].status, interrupted[3].status})

	for index := range racers {
		racers[index] = racers[index].withReplica(survivor)
	}
	for index, replay := range checkInConcurrently(racers, bars[0]) {
		assert.Equal(t, decode[openapi.CheckIn](acknowledged[index]), decode[openapi.CheckIn](replay))
	}
	for _, reply := range append(checkInConcurrently(racers, bars[1]), checkInConcurrently(racers, bars[2])...) {
		reply.requireSuccess()
	}

	var pointsTotals []int
	for _, racer := range racers {
		assert.Len(t, decode[openapi.CheckInHistory](racer.get("/me/check-ins")).Items, len(bars))
		pointsTotals = append(pointsTotals, racer.getPointsTotal())
	}
	slices.Sort(pointsTotals)
	assert.Equal(t, []int{30, 30, 80, 80}, pointsTotals)
}

// checkInConcurrently uses the bar's id as the idempotency key, so that a second call is a replay.
func checkInConcurrently(racers []client, bar openapi.Bar) []response {
	replies := make([]response, len(racers))
	var group sync.WaitGroup
	for index, racer := range racers {
		group.Go(func() { replies[index] = racer.withIdempotencyKey(bar.ID).checkIn(bar) })
	}
	group.Wait()
	return replies
}
