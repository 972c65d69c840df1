package crawl

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/model"
	"hopline/internal/namefilter"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/textnorm"
)

const (
	defaultMinutes = 45
	// maxStartOffsetYears bounds the distance between startAt and now in both directions.
	maxStartOffsetYears = 5
)

var teamColors = []openapi.TeamColor{
	openapi.TeamColorAmber, openapi.TeamColorTeal, openapi.TeamColorCoral, openapi.TeamColorViolet,
	openapi.TeamColorYellow, openapi.TeamColorBlue, openapi.TeamColorPink, openapi.TeamColorGreen,
}

// applyInput validates input and writes it to crawl in memory. It reads bars and streets, so it
// runs before the transaction that stores the result.
func (s *Service) applyInput(ctx context.Context, crawl *model.Crawl, input openapi.CrawlUpdate, now time.Time) (err error) {
	if crawl.Title, err = parseName("crawl title", input.Title); err != nil {
		return err
	}
	crawl.Mode = model.CrawlMode(input.Mode)
	if input.StartAt != nil {
		if input.StartAt.Before(now.AddDate(-maxStartOffsetYears, 0, 0)) || input.StartAt.After(now.AddDate(maxStartOffsetYears, 0, 0)) {
			return apperror.Invalid("invalid_start", fmt.Sprintf("Choose a start time within %d years of today.", maxStartOffsetYears))
		}
		crawl.StartAt = input.StartAt.UTC().Truncate(time.Microsecond)
	}
	if crawl.Mode != model.ModeRace {
		crawl.Teams = nil
	} else if input.Teams != nil {
		if crawl.Teams, err = parseTeams(crawl, *input.Teams); err != nil {
			return err
		}
	}
	if input.Stops == nil {
		return nil
	}
	if crawl.Stops, err = s.parseStops(ctx, crawl, *input.Stops); err != nil {
		return err
	}
	if err := s.refreshClues(ctx, crawl); err != nil {
		return err
	}
	return s.computeRoute(ctx, crawl)
}

func parseName(fieldLabel, text string) (string, error) {
	name := textnorm.CleanLine(text)
	if name == "" {
		return "", apperror.Invalid("missing_name", fmt.Sprintf("Enter a %s.", fieldLabel))
	}
	return name, namefilter.Check(fieldLabel, name)
}

// parseStops returns the stops of inputs. A stop keeps its id while its bar stays in the crawl.
func (s *Service) parseStops(ctx context.Context, crawl *model.Crawl, inputs []openapi.StopInput) ([]model.Stop, error) {
	barIDs := make([]string, len(inputs))
	for index, input := range inputs {
		barIDs[index] = input.BarID
	}
	bars, err := bar.LoadByIDs(s.Store.DB.WithContext(ctx), crawl.OrganiserID, barIDs, s.Store.Clock.Now())
	if err != nil {
		return nil, err
	}
	stops := make([]model.Stop, len(inputs))
	for index, input := range inputs {
		if err := requireNewBar(stops[:index], &bars[index]); err != nil {
			return nil, err
		}
		stops[index] = buildStop(crawl, input, &bars[index])
		if stored := rules.FindStopByBar(crawl.Stops, input.BarID); stored != nil {
			stops[index].ID = stored.ID
		}
	}
	return stops, nil
}

func buildStop(crawl *model.Crawl, input openapi.StopInput, targetBar *model.Bar) model.Stop {
	return model.Stop{
		ID:            uuid.New(),
		CrawlID:       crawl.ID,
		BarID:         input.BarID,
		Bar:           targetBar,
		Minutes:       getOrDefault(input.Minutes, defaultMinutes),
		Par:           getOrDefault(input.Par, rules.DefaultPar),
		Clue:          textnorm.CleanLines(getOrDefault(input.Clue, "")),
		ChallengeText: textnorm.CleanLines(getOrDefault(input.ChallengeText, "")),
	}
}

func requireNewBar(stops []model.Stop, candidate *model.Bar) error {
	if rules.FindStopByBar(stops, candidate.ID) != nil {
		return apperror.Invalid("duplicate_stop", candidate.Name+" is already a stop. Each bar can be in a crawl once.")
	}
	return nil
}

func parseTeams(crawl *model.Crawl, inputs []openapi.TeamInput) ([]model.Team, error) {
	unusedColors := slices.DeleteFunc(slices.Clone(teamColors), func(color openapi.TeamColor) bool {
		return slices.ContainsFunc(inputs, func(input openapi.TeamInput) bool { return getOrDefault(input.Color, "") == color })
	})
	var teams []model.Team
	for position, input := range inputs {
		name, err := parseName("team name", input.Name)
		if err != nil {
			return nil, err
		}
		team := model.Team{ID: uuid.New(), CrawlID: crawl.ID, Position: position, Name: name}
		if input.ID != nil {
			if _, err := rules.RequireTeam(crawl, *input.ID); err != nil {
				return nil, err
			}
			team.ID = *input.ID
		}
		if slices.ContainsFunc(teams, func(other model.Team) bool { return other.ID == team.ID || strings.EqualFold(other.Name, name) }) {
			return nil, apperror.Invalid("duplicate_team", "There is already a team called "+name+".")
		}
		if input.Color != nil {
			team.Color = string(*input.Color)
		} else {
			team.Color, unusedColors = string(unusedColors[0]), unusedColors[1:]
		}
		teams = append(teams, team)
	}
	return teams, nil
}

func getOrDefault[Value any](value *Value, fallback Value) Value {
	if value == nil {
		return fallback
	}
	return *value
}
