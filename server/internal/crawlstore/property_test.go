package crawlstore_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/servertest"
)

const (
	seedCount            = 8
	liveActionCount      = 50
	afterFinishStepCount = 12
)

// simulation plays random actions in one crawl and checks the invariants after each.
type simulation struct {
	t       *testing.T
	random  *rand.Rand
	server  *servertest.Server
	crawl   *servertest.Crawl
	players []servertest.User

	// reachedStopIDs holds the stops reached so far by each team; uuid.Nil stands for the group.
	reachedStopIDs  map[uuid.UUID][]uuid.UUID
	finishedTeamIDs map[uuid.UUID]bool
}

func TestRandomCrawlsKeepTheLedgerProgressAndFinalResult(t *testing.T) {
	modes := []openapi.CrawlMode{openapi.CrawlModeRace, openapi.CrawlModeGolf, openapi.CrawlModeRace, openapi.CrawlModePlain}
	for seed := range seedCount {
		mode := modes[seed%len(modes)]
		t.Run(fmt.Sprintf("seed %d %s", seed, mode), func(t *testing.T) {
			s := newSimulation(t, uint64(seed), mode)
			s.playActions(liveActionCount)
			s.crawl.Organiser.Post(s.crawl.GetPath("/end"), nil).RequireSuccess()
			s.playActions(afterFinishStepCount)

			s.server.Clock.Advance(rules.LateArrivalWindow + time.Second)
			final := s.readOutcome()
			require.True(t, final.IsFinal)
			require.Positive(t, s.server.CountRows("stop_visits"))
			s.playActions(afterFinishStepCount)
			require.Equal(t, final, s.readOutcome())
		})
	}
}

func newSimulation(t *testing.T, seed uint64, mode openapi.CrawlMode) *simulation {
	s := &simulation{
		t: t, random: rand.New(rand.NewPCG(seed, seed)), server: servertest.New(t),
		reachedStopIDs: map[uuid.UUID][]uuid.UUID{}, finishedTeamIDs: map[uuid.UUID]bool{},
	}
	for _, username := range []string{"mia", "jon", "sam", "ria"} {
		s.players = append(s.players, s.server.SignIn(username))
	}
	if organiser := s.server.SignIn("alex"); mode == openapi.CrawlModeRace {
		s.crawl = s.server.StartRace(organiser, s.players[:2], s.players[2:])
	} else {
		s.crawl = s.server.StartCrawl(mode, organiser, s.players...)
	}
	return s
}

func (s *simulation) playActions(count int) {
	stored := s.loadCrawl()
	for range count {
		s.server.Clock.Advance(time.Duration(s.random.IntN(240)) * time.Second)
		response := s.sendRandomAction(stored)
		require.Less(s.t, response.Status, http.StatusInternalServerError, "%s", response.Body)
		stored = s.loadCrawl()
		s.checkLedger()
		s.checkProgress(stored)
	}
}

func (s *simulation) loadCrawl() *model.Crawl {
	stored, err := s.server.API.Crawls.Store.Load(s.t.Context(), s.crawl.ID)
	require.NoError(s.t, err)
	return stored
}

func (s *simulation) sendRandomAction(stored *model.Crawl) servertest.Response {
	player, organiser := s.players[s.random.IntN(len(s.players))], s.crawl.Organiser
	stop := stored.Stops[s.random.IntN(len(stored.Stops))]
	stopPath := s.crawl.GetPath("/stops/" + stop.ID.String())
	// Half of the taps have waited in a queue since a random moment of the crawl.
	tappedAt := s.server.Clock.Now()
	if s.random.IntN(2) == 0 {
		tappedAt = stored.StartedAt.Add(time.Duration(s.random.Float64() * float64(tappedAt.Sub(*stored.StartedAt))))
	}

	switch roll := s.random.IntN(100); {
	case roll < 60:
		return player.ReplayCheckIn(*stop.Bar, tappedAt)
	case roll < 68:
		return player.Put(stopPath+"/challenge", openapi.ChallengeInput{OccurredAt: &tappedAt})
	case roll < 86 && stored.Mode == model.ModeRace:
		return s.crawl.Sabotage(player, s.random.IntN(len(stored.Teams)))
	case roll < 86:
		return player.Put(stopPath+"/golf-score", openapi.GolfScoreInput{Sips: new(1 + s.random.IntN(5)), OccurredAt: &tappedAt})
	case roll < 89:
		return player.Post(s.crawl.GetPath("/leave"), nil)
	case roll < 94:
		return s.crawl.Join(player, nil)
	case roll < 96:
		return organiser.Post(s.crawl.GetPath("/participants/"+player.ID.String()+"/withdraw"), nil)
	case roll < 97:
		return organiser.Delete(stopPath)
	}
	spare := s.server.InsertStopBar("Spare", geo.Offset(stop.Bar.Point(), 135, 300))
	if s.random.IntN(2) == 0 {
		return organiser.Post(s.crawl.GetPath("/stops"), openapi.StopInput{BarID: spare.ID})
	}
	return organiser.Put(stopPath+"/bar", openapi.StopBarInput{BarID: spare.ID})
}

func (s *simulation) checkLedger() {
	var mismatchCount int
	require.NoError(s.t, s.server.DB.Raw(`
		SELECT count(*) FROM users JOIN participants ON participants.user_id = users.id
		WHERE points_total <> (SELECT coalesce(sum(points), 0) FROM point_events WHERE user_id = users.id)
			OR is_winner <> EXISTS (SELECT FROM point_events WHERE user_id = users.id AND reason IN ('race_win', 'golf_win'))
			OR points_total <> 10 * (SELECT count(*) FROM check_ins WHERE user_id = users.id)
				+ (SELECT coalesce(sum(points), 0) FROM point_events WHERE user_id = users.id AND reason <> 'checkin')`,
	).Scan(&mismatchCount).Error)
	require.Zero(s.t, mismatchCount, "users whose total, check-ins or win disagree with the ledger")
}

func (s *simulation) checkProgress(stored *model.Crawl) {
	if stored.Mode != model.ModeRace {
		s.checkReachedStops(stored, uuid.Nil, rules.GetGroupProgress(stored))
	}
	for _, standing := range rules.RankTeams(stored) {
		teamID := standing.Team.ID
		s.checkReachedStops(stored, teamID, standing.Progress)
		require.False(s.t, s.finishedTeamIDs[teamID] && standing.FinishedAt == nil, "%s is no longer finished", standing.Team.Name)
		s.finishedTeamIDs[teamID] = standing.FinishedAt != nil
	}
}

// checkReachedStops requires that a stop once reached stays reached for as long as it is in the crawl.
func (s *simulation) checkReachedStops(stored *model.Crawl, teamID uuid.UUID, progress rules.Progress) {
	for _, stop := range stored.Stops[len(progress):] {
		require.NotContains(s.t, s.reachedStopIDs[teamID], stop.ID, "progress fell back to stop %d", stop.Position+1)
	}
	for _, stop := range stored.Stops[:len(progress)] {
		s.reachedStopIDs[teamID] = append(s.reachedStopIDs[teamID], stop.ID)
	}
}

func (s *simulation) readOutcome() openapi.Results {
	return s.crawl.GetResults(s.crawl.Organiser)
}
