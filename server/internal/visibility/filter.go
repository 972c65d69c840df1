// Package visibility applies rules.GetVisibility to queries that span crawls, such as the feed.
package visibility

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// Filter holds what one viewer may not see in any race.
type Filter struct {
	// HiddenStopIDs lists the withheld stops of the viewer's own races.
	HiddenStopIDs []uuid.UUID

	liveRaces  []liveRace
	otherRaces otherRaces
}

type liveRace struct {
	crawlID       uuid.UUID
	startedAt     time.Time
	hiddenStopIDs []uuid.UUID
	hiddenBarIDs  []string
	rivalUserIDs  []uuid.UUID
}

// LoadFilter returns the filter of viewerID at now. It costs one query for a viewer who has no
// unfinished race.
func LoadFilter(db *gorm.DB, viewerID uuid.UUID, now time.Time) (Filter, error) {
	var crawls []model.Crawl
	err := db.Scopes(crawlstore.PreloadProgress).
		Where("id IN (SELECT crawl_id FROM participants WHERE user_id = ? AND finished_at IS NULL)", viewerID).
		Where("mode = 'race' AND state <> 'finished'").
		Find(&crawls).Error
	if err != nil {
		return Filter{}, fmt.Errorf("load the unfinished races of user %s: %w", viewerID, err)
	}
	filter := Filter{otherRaces: otherRaces{viewerID: viewerID, startedAfter: now.Add(-rules.MaxLiveDuration)}}
	for index := range crawls {
		crawl := &crawls[index]
		if !rules.IsOverdue(crawl, now) {
			viewer := cmp.Or(rules.FindParticipant(crawl, viewerID), &model.Participant{})
			filter.addRace(crawl, rules.GetVisibility(crawl, viewer))
		}
	}
	return filter, nil
}

func (f *Filter) addRace(crawl *model.Crawl, visibility rules.Visibility) {
	race := liveRace{crawlID: crawl.ID}
	for _, stop := range visibility.ListHiddenStops() {
		race.hiddenStopIDs = append(race.hiddenStopIDs, stop.ID)
		race.hiddenBarIDs = append(race.hiddenBarIDs, stop.BarID)
	}
	for index := range crawl.Participants {
		if other := &crawl.Participants[index]; other.UserID != nil && visibility.IsRival(other) {
			race.rivalUserIDs = append(race.rivalUserIDs, *other.UserID)
		}
	}
	f.HiddenStopIDs = append(f.HiddenStopIDs, race.hiddenStopIDs...)
	if crawl.State == model.StateLive && len(race.rivalUserIDs) > 0 {
		race.startedAt = *crawl.StartedAt
		f.liveRaces = append(f.liveRaces, race)
	}
}

// MatchCheckIns returns a condition that holds for the rows of check_ins that the viewer may
// see. Earlier check-ins at a hidden bar stay visible, because their absence would betray it.
// table is the table's name or alias; it is interpolated into SQL and must be a constant.
func (f Filter) MatchCheckIns(table string) clause.Expr {
	condition := f.otherRaces.matchCheckIns(table)
	for _, race := range f.liveRaces {
		condition = gorm.Expr(
			fmt.Sprintf("? AND NOT (%[1]s.bar_id IN ? AND %[1]s.user_id IN ? AND (%[1]s.occurred_at >= ? OR %[1]s.crawl_id IS NOT DISTINCT FROM ?))", table),
			condition, race.hiddenBarIDs, race.rivalUserIDs, race.startedAt, race.crawlID)
	}
	return condition
}

// MatchPhotos is MatchCheckIns for the rows of photos. It tests bar_id too, because dropping
// a stop clears stop_id.
func (f Filter) MatchPhotos(table string) clause.Expr {
	condition := f.otherRaces.matchPhotos(table)
	for _, race := range f.liveRaces {
		condition = gorm.Expr(
			fmt.Sprintf("? AND (%[1]s.crawl_id <> ? OR (%[1]s.stop_id IN ? OR %[1]s.bar_id IN ?) IS NOT TRUE)", table),
			condition, race.crawlID, race.hiddenStopIDs, race.hiddenBarIDs)
	}
	return condition
}
