package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// listTablesReferencingUsers returns the tables that have a foreign key to users.
func listTablesReferencingUsers(e environment) []string {
	var tables []string
	query := "SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass"
	require.NoError(e.T, e.DB.Raw(query).Scan(&tables).Error)
	return tables
}

// recordAccountActivity creates the rows that do not depend on a crawl.
func recordAccountActivity(s *scenario, user, other servertest.User) {
	claims := s.apple.NewClaims("001.subject", s.Clock.Now())
	claims["email"] = user.Email
	user.Post("/auth/apple", fields{"identityToken": s.apple.SignToken(s.T, claims), "nonce": appletest.Nonce, "authorizationCode": "code1"}).RequireSuccess()
	user.Post("/auth/email/code", fields{"email": user.Email}).RequireSuccess()
	user.SendFile(http.MethodPut, "/me/avatar", servertest.NewJPEG(s.T, 32, 32), nil).RequireSuccess()
	user.Patch("/me", fields{"shareLocation": true}).RequireSuccess()

	user.Post("/friendships", fields{"username": other.Username}).RequireSuccess()
	other.Post("/friendships", fields{"username": user.Username}).RequireSuccess()
	user.Block(s.blocked)
	s.stranger.Block(user)
	user.Post("/reports", fields{"targetKind": "user", "targetId": s.blocked.ID, "reason": "spam"}).RequireSuccess()
	s.stranger.Post("/reports", fields{"targetKind": "user", "targetId": user.ID, "reason": "spam", "details": user.Username}).RequireSuccess()

	user.Post("/bars", buildBarInput(s)).RequireSuccess()
	user.WithIdempotencyKey("check-in").Post("/check-ins", s.buildCheckInInput()).RequireSuccess()
	user.Put("/bars/"+s.bars[0].ID+"/favourite", nil).RequireSuccess()
	user.Put("/bars/"+s.bars[0].ID+"/votes/cheap", nil).RequireSuccess()
}

// recordCrawlActivity makes user the winner of a finished round, a racer, an organiser and an invitee.
func recordCrawlActivity(s *scenario, user, other servertest.User) {
	golf := s.StartCrawl(openapi.CrawlModeGolf, user, other)
	golf.VisitStops(user, 0)
	golf.SaveScore(user, 0, 1).RequireSuccess()
	golf.SaveScore(other, 0, 5).RequireSuccess()
	user.Put(golf.GetStopPath(0, "/challenge"), fields{}).RequireSuccess()
	golf.AddPhoto(user)
	golf.Transition("end")
	other.WithIdempotencyKey("rematch").Post(golf.GetPath("/rematch"), nil).RequireSuccess()

	race := s.StartRace(s.member, []servertest.User{user}, []servertest.User{other})
	race.VisitStops(user, 0)
	race.Sabotage(user, 1).RequireSuccess()
	user.Put(race.GetPath("/position"), fields{"lat": 60.17, "lon": 24.94}).RequireSuccess()
	user.Put(race.GetPath("/roll-call"), fields{"status": "heading_home"}).RequireSuccess()

	s.CreateDraft(user, openapi.CrawlModePlain, 1)
	upcoming := s.PublishCrawl(openapi.CrawlModePlain, other, s.rival)
	other.Post(upcoming.GetPath("/invitations"), fields{"userIds": []any{user.ID}}).RequireSuccess()
	handedOver := s.PublishCrawl(openapi.CrawlModePlain, other, user, s.rival)
	other.Put(handedOver.GetPath("/organiser"), fields{"userId": user.ID}).RequireSuccess()
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	s := newEnvironment(t).newScenario(noCrawl)
	user := s.SignIn("zephyrine")
	recordAccountActivity(s, user, s.friend)
	recordCrawlActivity(s, user, s.friend)
	identifiers := []string{user.ID.String(), user.Email, user.Username, "001.subject"}
	require.Subset(t, s.FindTablesContaining(identifiers...), listTablesReferencingUsers(s.environment),
		"the activity must put the user in every table that can hold them")

	user.Delete("/me").RequireSuccess()

	assert.Empty(t, s.FindTablesContaining(identifiers...))
	s.RunJobs()
	assert.Zero(t, s.CountStoredObjects())
}

func TestAddedBarsAndReportsOutliveTheirAuthor(t *testing.T) {
	s := newEnvironment(t).newScenario(noCrawl)
	recordAccountActivity(s, s.member, s.friend)
	barCount := s.CountRows("bars")

	s.member.Delete("/me").RequireSuccess()

	reports, err := s.API.Reports.ListOpen(t.Context())
	require.NoError(t, err)
	require.Len(t, reports, 1)
	assert.Nil(t, reports[0].ReporterID)
	assert.Equal(t, barCount, s.CountRows("bars"))
}
