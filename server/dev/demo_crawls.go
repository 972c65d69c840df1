package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hopline/internal/app"
	"hopline/internal/openapi"
)

// Bars of the starter dataset, in central Helsinki.
const (
	barAteljee        = "n-1377211664"
	barBierBier       = "n-3423321083"
	barBlackDoor      = "n-4693379719"
	barChaplin        = "n-229174383"
	barHemingways     = "n-1369465594"
	barKaisla         = "n-1376356016"
	barLibertyOrDeath = "n-4691897406"
	barMollyMalones   = "n-1376356020"
	barPickwick       = "n-1369465651"
	barTeerenpeli     = "n-4693464168"
	barThirstyScholar = "n-6051972458"
	barVenn           = "n-4825974921"
	barVltava         = "w-122595277"
)

const (
	photoChallenge = "Take a group photo under the sign."
	day            = 24 * time.Hour
)

// createDemoCrawls gives the test logins finished, live, upcoming and draft crawls. The live ones
// finish by themselves after 12 hours, like any other.
func createDemoCrawls(ctx context.Context, server *app.App, userIDs map[string]uuid.UUID) error {
	now, clock := server.Clock.Now(), &demoClock{}
	dependencies := server.Dependencies
	dependencies.Clock = clock
	backdatedServer, err := app.New(server.Settings, dependencies)
	if err != nil {
		return err
	}
	script := &demoScript{services: backdatedServer.API, clock: clock, userIDs: userIDs}
	for _, scene := range []struct {
		age  time.Duration
		play func(context.Context, *demoScript)
	}{
		{8 * day, playFinishedGolf},
		{day + 3*time.Hour, playFinishedRace},
		{5 * time.Hour, planCrawls},
		{90 * time.Minute, playLiveGolf},
		{50 * time.Minute, playLiveRace},
	} {
		clock.now = now.Add(-scene.age)
		scene.play(ctx, script)
	}
	return script.err
}

func playFinishedGolf(ctx context.Context, s *demoScript) {
	s.createCrawl(ctx, "ria", openapi.CrawlInput{Title: "Payday golf", Mode: openapi.CrawlModeGolf, Stops: []openapi.StopInput{
		{BarID: barChaplin, Par: new(3)}, {BarID: barBierBier, Par: new(2)}, {BarID: barLibertyOrDeath, Par: new(4)},
	}})
	s.applyTransition(ctx, s.services.Crawls.Publish)
	s.joinCrawl(ctx, "", "alex", "sam", "jon")
	s.applyTransition(ctx, s.services.Crawls.Start)
	for position, sipsByUsername := range []map[string]int{
		{"ria": 3, "alex": 4, "sam": 2, "jon": 3}, {"ria": 3, "alex": 2, "sam": 2, "jon": 4}, {"ria": 4, "alex": 3, "sam": 3},
	} {
		s.checkIn(ctx, position, "ria", "alex", "sam", "jon")
		s.advanceMinutes(45)
		s.saveScores(ctx, position, sipsByUsername)
	}
	s.applyTransition(ctx, s.services.Crawls.End)
}

func playFinishedRace(ctx context.Context, s *demoScript) {
	startRace(ctx, s, "Mia's birthday race", []openapi.StopInput{
		{BarID: barThirstyScholar, ChallengeText: new(photoChallenge)},
		{BarID: barBlackDoor, Clue: new("The way in is the colour of the night."), ChallengeText: new("Sing happy birthday in a whisper.")},
		{BarID: barTeerenpeli, Clue: new("A Finnish name for the courtship dance of the black grouse.")},
		{BarID: barBierBier, Clue: new("So good in German that they named it twice.")},
	})
	for position, usernames := range [][]string{{"jon", "alex", "mia", "ria"}, {"jon", "mia", "alex", "ria"}, {"alex", "mia", "jon", "ria"}} {
		s.checkIn(ctx, position, usernames...)
		s.advanceMinutes(35)
	}
	s.completeChallenge(ctx, 0, "alex")
	s.completeChallenge(ctx, 1, "alex")
	s.completeChallenge(ctx, 1, "ria")
	s.sabotageTeam(ctx, "mia", "Foxes")
	s.checkIn(ctx, 3, "alex", "mia")
	s.advanceMinutes(6)
	s.checkIn(ctx, 3, "jon")
	s.advanceMinutes(30)
	s.applyTransition(ctx, s.services.Crawls.End)
}

func planCrawls(ctx context.Context, s *demoScript) {
	stops := []openapi.StopInput{{BarID: barKaisla}, {BarID: barTeerenpeli}, {BarID: barAteljee}, {BarID: barBierBier}}
	evening := s.clock.now.Truncate(day).Add(17 * time.Hour)

	s.createCrawl(ctx, "alex", openapi.CrawlInput{Title: "Kluuvi classics", Mode: openapi.CrawlModePlain, StartAt: new(evening.Add(2 * day)), Stops: stops})
	s.inviteUser(ctx, "sam")
	s.applyTransition(ctx, s.services.Crawls.Publish)
	s.joinCrawl(ctx, "", "mia", "jon")

	s.createCrawl(ctx, "jon", openapi.CrawlInput{Title: "Jon's leaving do", Mode: openapi.CrawlModePlain, StartAt: new(evening.Add(6 * day)), Stops: stops[1:]})
	s.inviteUser(ctx, "alex")
	s.applyTransition(ctx, s.services.Crawls.Publish)
	s.joinCrawl(ctx, "", "ria")

	s.createCrawl(ctx, "alex", openapi.CrawlInput{Title: "Cocktail night", Mode: openapi.CrawlModePlain, StartAt: new(evening.Add(9 * day)), Stops: []openapi.StopInput{
		{BarID: barAteljee}, {BarID: barLibertyOrDeath},
	}})
}

// playLiveGolf stops before hole 3, which is within check-in range of the dev panel's default position.
func playLiveGolf(ctx context.Context, s *demoScript) {
	s.createCrawl(ctx, "alex", openapi.CrawlInput{Title: "Five holes in Kluuvi", Mode: openapi.CrawlModeGolf, Stops: []openapi.StopInput{
		{BarID: barKaisla, Par: new(3), ChallengeText: new(photoChallenge)},
		{BarID: barMollyMalones, Par: new(2), ChallengeText: new("Hum an Irish tune until someone names it.")},
		{BarID: barHemingways, Par: new(4), ChallengeText: new("Tell a story in six words.")},
		{BarID: barVenn, Par: new(3)},
		{BarID: barChaplin, Par: new(3)},
	}})
	s.applyTransition(ctx, s.services.Crawls.Publish)
	s.joinCrawl(ctx, "", "mia", "jon")
	s.applyTransition(ctx, s.services.Crawls.Start)
	s.checkIn(ctx, 0, "alex", "mia", "jon")
	s.saveScores(ctx, 0, map[string]int{"alex": 4, "mia": 2, "jon": 3})
	s.completeChallenge(ctx, 0, "mia")
	s.advanceMinutes(45)
	s.checkIn(ctx, 1, "mia", "alex", "jon")
	s.saveScores(ctx, 1, map[string]int{"alex": 2, "mia": 2, "jon": 4})
}

// playLiveRace stops with the Owls at the clue for stop 3 and the Foxes one stop ahead.
func playLiveRace(ctx context.Context, s *demoScript) {
	startRace(ctx, s, "The great Helsinki chase", []openapi.StopInput{
		{BarID: barVltava, Minutes: new(20), ChallengeText: new(photoChallenge)},
		{BarID: barPickwick, Minutes: new(20), Clue: new("Dickens wrote this gentleman's papers."), ChallengeText: new("Read the menu aloud as a Victorian.")},
		{BarID: barTeerenpeli, Minutes: new(20), Clue: new("A Finnish name for the courtship dance of the black grouse.")},
		{BarID: barAteljee, Minutes: new(20), Clue: new("An artist's studio at the top of the tower hotel."), ChallengeText: new("Spot three church spires.")},
		{BarID: barBierBier, Minutes: new(20), Clue: new("So good in German that they named it twice.")},
	})
	s.checkIn(ctx, 0, "alex", "mia", "jon", "ria")
	s.advanceMinutes(15)
	s.sabotageTeam(ctx, "alex", "Bats")
	s.checkIn(ctx, 1, "jon", "mia", "alex")
	s.advanceMinutes(20)
	s.checkIn(ctx, 2, "jon")
}

// startRace starts a race that sam organises, with alex and mia as the Owls, jon as the Foxes and ria as the Bats.
func startRace(ctx context.Context, s *demoScript, title string, stops []openapi.StopInput) {
	teams := []openapi.TeamInput{{Name: "Foxes"}, {Name: "Owls"}, {Name: "Bats"}}
	s.createCrawl(ctx, "sam", openapi.CrawlInput{Title: title, Mode: openapi.CrawlModeRace, Stops: stops, Teams: &teams})
	s.applyTransition(ctx, s.services.Crawls.Publish)
	s.joinCrawl(ctx, "Owls", "alex", "mia")
	s.joinCrawl(ctx, "Foxes", "jon")
	s.joinCrawl(ctx, "Bats", "ria")
	s.applyTransition(ctx, s.services.Crawls.Start)
}
