package bar

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/namefilter"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/textnorm"
)

const (
	userAddedIDPrefix = "u-"
	duplicateRadiusM  = 150
	// confirmingUserCount is how many users other than its creator must check in to make a bar public.
	confirmingUserCount = 2
)

var addLimit = ratelimit.Limit{
	Name:     "add_bar",
	MaxCount: 10,
	Window:   24 * time.Hour,
	Message:  "You've added 10 bars today. You can add more tomorrow.",
}

// genericWords do not tell two names apart, as in "Kaisla" and "The Kaisla Pub".
var genericWords = []string{"the", "and", "bar", "pub", "club", "cafe", "restaurant"}

func isUserAdded(barID string) bool {
	return strings.HasPrefix(barID, userAddedIDPrefix)
}

// Add creates a bar that only userID and their crawls see until RecordCheckIn makes it public.
func (s *Service) Add(ctx context.Context, userID uuid.UUID, input openapi.BarInput) (openapi.Bar, error) {
	now := s.Clock.Now()
	name := textnorm.CleanLine(input.Name)
	bar := model.Bar{
		Name: name, SearchName: textnorm.Fold(name), Kind: string(input.Kind), Lat: input.Lat, Lon: input.Lon,
		CreatedBy: &userID, FetchedAt: now,
	}
	if bar.SearchName == "" {
		return openapi.Bar{}, apperror.Invalid("invalid_name", "Enter the bar's name, with at least one letter or digit.")
	}
	if err := namefilter.Check("name", name); err != nil {
		return openapi.Bar{}, err
	}

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The counter's row lock also serialises the duplicate checks of one user's requests.
		if err := addLimit.Consume(tx, userID.String(), now); err != nil {
			return err
		}
		if err := checkDuplicate(tx, userID, bar); err != nil {
			return err
		}
		err := tx.Raw("SELECT coalesce((SELECT time_zone FROM find_nearest_town(?, ?)), 'UTC')", bar.Lat, bar.Lon).
			Scan(&bar.TimeZone).Error
		if err != nil {
			return fmt.Errorf("find time zone: %w", err)
		}
		return tx.Create(&bar).Error
	})
	if err != nil {
		return openapi.Bar{}, err
	}
	return ToAPI(bar, now), nil
}

func checkDuplicate(tx *gorm.DB, userID uuid.UUID, bar model.Bar) error {
	neighbours, err := LoadListings(tx.Where(MatchNear(duplicateRadiusM, bar.Point())).Where(MatchDiscoverable(userID)))
	if err != nil {
		return err
	}
	for _, neighbour := range neighbours {
		if geo.DistanceM(bar.Point(), neighbour.Point()) <= duplicateRadiusM && isSameName(bar.SearchName, neighbour.SearchName) {
			return apperror.Conflict("duplicate_bar", neighbour.Name+" is already on the map here.")
		}
	}
	return nil
}

// isSameName compares two folded names, ignoring generic words, spacing and one typo.
func isSameName(first, second string) bool {
	first, second = getDistinctivePart(first), getDistinctivePart(second)
	return first == second ||
		(utf8.RuneCountInString(first) >= textnorm.MinLengthForTypo && textnorm.IsOneTypoApart(first, second))
}

func getDistinctivePart(searchName string) string {
	words := slices.DeleteFunc(strings.Fields(searchName), func(word string) bool { return slices.Contains(genericWords, word) })
	if len(words) == 0 {
		return searchName
	}
	return strings.Join(words, "")
}

// RecordCheckIn makes a user-added bar public once enough other users have checked in there.
// Call it in the transaction that inserted a check-in at the bar.
func RecordCheckIn(tx *gorm.DB, bar model.Bar) error {
	if bar.IsPublic {
		return nil
	}
	// The lock makes the second of two simultaneous check-ins count the first.
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("id").Take(&model.Bar{ID: bar.ID}).Error
	if err != nil {
		return fmt.Errorf("lock bar %s: %w", bar.ID, err)
	}
	return tx.Exec(`
		UPDATE bars SET is_public = true
		WHERE id = ? AND ? <= (
			SELECT count(DISTINCT user_id) FROM check_ins
			WHERE bar_id = bars.id AND user_id IS DISTINCT FROM bars.created_by)`,
		bar.ID, confirmingUserCount).Error
}
