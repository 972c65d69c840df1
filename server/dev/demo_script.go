package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hopline/internal/api"
	"hopline/internal/crawl"
	"hopline/internal/idempotency"
	"hopline/internal/openapi"
)

// demoClock lets the demo play its crawls in the past.
type demoClock struct {
	now time.Time
}

func (c *demoClock) Now() time.Time {
	return c.now
}

// demoScript plays crawls through the real services. After a step fails, it keeps the error and skips the rest.
type demoScript struct {
	services *api.Server
	clock    *demoClock
	userIDs  map[string]uuid.UUID
	// crawl is the organiser's view of the crawl that the last createCrawl made.
	crawl openapi.Crawl
	err   error
}

func (s *demoScript) runStep(step func() error) {
	if s.err == nil {
		s.err = step()
	}
}

func (s *demoScript) advanceMinutes(minutes int) {
	s.clock.now = s.clock.now.Add(time.Duration(minutes) * time.Minute)
}

func (s *demoScript) newKey(username string) idempotency.Key {
	return idempotency.Key{UserID: s.userIDs[username]}
}

func (s *demoScript) createCrawl(ctx context.Context, organiser string, input openapi.CrawlInput) {
	s.runStep(func() (err error) {
		s.crawl, err = s.services.Crawls.Create(ctx, s.newKey(organiser), input, crawl.Origin{})
		return err
	})
}

// applyTransition runs the service's Publish, Start or End as the organiser.
func (s *demoScript) applyTransition(ctx context.Context, transition func(ctx context.Context, userID, crawlID uuid.UUID) error) {
	s.runStep(func() error { return transition(ctx, s.crawl.OrganiserID, s.crawl.ID) })
}

func (s *demoScript) inviteUser(ctx context.Context, username string) {
	s.runStep(func() error {
		return s.services.Memberships.Invite(ctx, s.crawl.OrganiserID, s.crawl.ID, []uuid.UUID{s.userIDs[username]})
	})
}

// joinCrawl adds the users to the team called teamName, or without a team when it is empty.
func (s *demoScript) joinCrawl(ctx context.Context, teamName string, usernames ...string) {
	for _, username := range usernames {
		s.runStep(func() error {
			_, err := s.services.Memberships.Join(ctx, s.userIDs[username], openapi.JoinInput{JoinCode: *s.crawl.JoinCode, TeamID: s.findTeamID(teamName)})
			return err
		})
	}
}

func (s *demoScript) findTeamID(name string) *uuid.UUID {
	for _, team := range s.crawl.Teams {
		if team.Name == name {
			return &team.ID
		}
	}
	return nil
}

// checkIn checks the users in at the stop at position, a minute apart.
func (s *demoScript) checkIn(ctx context.Context, position int, usernames ...string) {
	for _, username := range usernames {
		s.advanceMinutes(1)
		s.runStep(func() error {
			bar := s.crawl.Stops[position].Bar
			_, err := s.services.CheckIns.Create(ctx, s.newKey(username), openapi.CheckInInput{BarID: &bar.ID, Lat: bar.Lat, Lon: bar.Lon, AccuracyM: 10})
			return err
		})
	}
}

func (s *demoScript) completeChallenge(ctx context.Context, position int, username string) {
	s.runStep(func() error {
		return s.services.Challenges.Complete(ctx, s.newKey(username), s.crawl.ID, s.crawl.Stops[position].ID, nil)
	})
}

func (s *demoScript) saveScores(ctx context.Context, position int, sipsByUsername map[string]int) {
	for username, sips := range sipsByUsername {
		s.runStep(func() error {
			return s.services.Golf.SaveScore(ctx, s.newKey(username), s.crawl.ID, s.crawl.Stops[position].ID, openapi.GolfScoreInput{Sips: &sips})
		})
	}
}

func (s *demoScript) sabotageTeam(ctx context.Context, username, teamName string) {
	s.runStep(func() error {
		_, err := s.services.Races.Sabotage(ctx, s.newKey(username), s.crawl.ID, *s.findTeamID(teamName))
		return err
	})
}
