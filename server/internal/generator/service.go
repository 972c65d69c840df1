// Package generator plans a crawl for a vibe from a list of nearby bars, by rules over the map data.
package generator

import (
	"context"
	"fmt"
	"math/rand/v2"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/clue"
	"hopline/internal/crawl"
	"hopline/internal/geo"
	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/namefilter"
	"hopline/internal/openapi"
	"hopline/internal/routing"
)

const (
	maxTitleLength = 60
	// maxTownDistanceM is how far the nearest town may be for the title to name it.
	maxTownDistanceM = 30_000
)

var (
	errNoPlan      = apperror.Invalid("no_plan", "Couldn't build a plan, try another vibe.")
	errNoOtherPlan = apperror.Invalid("no_plan", "Couldn't build a different plan, try another vibe.")
	errCannotStart = apperror.Invalid("cannot_start_now", "Only a new, plain crawl can start right away.")
)

// Service implements POST /crawls/generate.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Router *routing.Router
	Crawls *crawl.Service
}

// Generate creates a crawl for key.UserID, or replaces the plan of input.ReplaceCrawlID.
func (s *Service) Generate(ctx context.Context, key idempotency.Key, input openapi.GeneratorInput) (openapi.Crawl, error) {
	origin := crawl.Origin{
		Vibe:        new(string(input.Vibe)),
		IsGenerated: true,
		IsSurprise:  input.IsSurprise != nil && *input.IsSurprise,
		StartNow:    input.StartNow != nil && *input.StartNow,
	}
	if origin.StartNow && (origin.IsSurprise || input.ReplaceCrawlID != nil) {
		return openapi.Crawl{}, errCannotStart
	}
	if input.ReplaceCrawlID != nil {
		return s.replacePlan(ctx, key.UserID, input, origin)
	}

	// A replay must not plan again: by now the bars may have closed.
	db := s.DB.WithContext(ctx)
	crawlID, isReplay, err := idempotency.Find[uuid.UUID](db, key)
	if err != nil {
		return openapi.Crawl{}, err
	}
	if isReplay {
		return s.Crawls.Get(ctx, key.UserID, crawlID)
	}

	draft := openapi.CrawlInput{Mode: openapi.CrawlModePlain, StartAt: input.StartAt}
	if draft.StartAt == nil || origin.StartNow {
		draft.StartAt = new(s.Clock.Now())
	}
	if origin.IsSurprise {
		draft.Mode = openapi.CrawlModeRace
		draft.Teams = &[]openapi.TeamInput{{Name: "Foxes"}, {Name: "Owls"}}
	}
	if draft.Title, err = buildTitle(db, input, origin.IsSurprise); err != nil {
		return openapi.Crawl{}, err
	}
	if draft.Stops, err = s.planStops(ctx, key.UserID, input, draft, nil); err != nil {
		return openapi.Crawl{}, err
	}
	return s.Crawls.Create(ctx, key, draft, origin)
}

// replacePlan keeps the draft's mode, teams and secrecy, and its title and start unless input has its own.
func (s *Service) replacePlan(ctx context.Context, userID uuid.UUID, input openapi.GeneratorInput, origin crawl.Origin) (openapi.Crawl, error) {
	current, err := s.Crawls.Get(ctx, userID, *input.ReplaceCrawlID)
	if err != nil {
		return openapi.Crawl{}, err
	}
	// Whether another plan exists depends on the stops, which may be hidden from anyone else.
	if current.OrganiserID != userID || current.State != openapi.CrawlStateDraft {
		return openapi.Crawl{}, apperror.Conflict("not_generated", "Only a generated draft can get another plan.")
	}
	var previousBarIDs []string
	err = s.DB.WithContext(ctx).Model(&model.Stop{}).Where("crawl_id = ?", current.ID).Pluck("bar_id", &previousBarIDs).Error
	if err != nil {
		return openapi.Crawl{}, fmt.Errorf("load the stops of crawl %s: %w", current.ID, err)
	}

	origin.IsSurprise = current.IsSurprise
	draft := openapi.CrawlInput{Title: current.Title, Mode: current.Mode, StartAt: &current.StartAt}
	if input.Title != nil {
		draft.Title = *input.Title
	}
	if input.StartAt != nil {
		draft.StartAt = input.StartAt
	}
	if draft.Stops, err = s.planStops(ctx, userID, input, draft, previousBarIDs); err != nil {
		return openapi.Crawl{}, err
	}
	return s.Crawls.ReplaceGeneratedPlan(ctx, userID, current.ID, draft, origin)
}

// planStops returns the stops for draft. It trusts only the ids of input.Bars and drops the unknown ones.
func (s *Service) planStops(
	ctx context.Context, userID uuid.UUID, input openapi.GeneratorInput, draft openapi.CrawlInput, previousBarIDs []string,
) ([]openapi.StopInput, error) {
	db := s.DB.WithContext(ctx)
	barIDs := make([]string, len(input.Bars))
	for index, sent := range input.Bars {
		barIDs[index] = sent.ID
	}
	listings, err := bar.LoadListings(db.Where("bars.id IN ?", barIDs).Where(bar.MatchDiscoverable(userID)))
	if err != nil {
		return nil, err
	}

	request := planRequest{
		vibe: input.Vibe, stopCount: input.StopCount, startAt: *draft.StartAt,
		origin: geo.Point{Lat: input.Lat, Lon: input.Lon}, previousBarIDs: previousBarIDs,
	}
	request.setCandidates(listings, rand.Float64)
	bars, err := request.buildPlan(func(points []geo.Point) ([][]int, error) {
		return s.Router.ComputeDistanceMatrix(ctx, points)
	})
	switch {
	case err != nil:
		return nil, err
	case bars == nil && len(previousBarIDs) > 0:
		return nil, errNoOtherPlan
	case bars == nil:
		return nil, errNoPlan
	}

	stops := make([]openapi.StopInput, len(bars))
	for index, stop := range bars {
		stops[index] = openapi.StopInput{BarID: stop.ID, Minutes: new(minutesPerStop)}
	}
	if draft.Mode == openapi.CrawlModeRace {
		clues, err := clue.DraftClues(db, bars)
		if err != nil {
			return nil, err
		}
		for index, challenge := range clue.DealChallenges(len(stops)) {
			stops[index].Clue, stops[index].ChallengeText = &clues[index], &challenge
		}
	}
	return stops, nil
}

// buildTitle returns input.Title, or a title such as "Cocktail night in Helsinki".
func buildTitle(db *gorm.DB, input openapi.GeneratorInput, isSurprise bool) (string, error) {
	if input.Title != nil {
		return *input.Title, nil
	}
	title := vibeProfiles[input.Vibe].title
	if isSurprise {
		title = "Surprise race"
	}

	var town model.Place
	if err := db.Raw("SELECT * FROM find_nearest_town(?, ?)", input.Lat, input.Lon).Scan(&town).Error; err != nil {
		return "", fmt.Errorf("find the nearest town: %w", err)
	}
	isNear := town.ID != "" && geo.DistanceM(town.Point(), geo.Point{Lat: input.Lat, Lon: input.Lon}) <= maxTownDistanceM
	longTitle := title + " in " + town.Name
	if isNear && utf8.RuneCountInString(longTitle) <= maxTitleLength && namefilter.Check("title", longTitle) == nil {
		return longTitle, nil
	}
	return title, nil
}
