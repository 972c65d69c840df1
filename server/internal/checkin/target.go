package checkin

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// target is the locked crawl and the stop that a tap is at. It is the zero value outside a crawl.
type target struct {
	crawlstore.Change
	member *model.Participant
	stop   *model.Stop
	// isOpen is true when the tap counts as the member's visit to stop, at visitedAt.
	isOpen    bool
	visitedAt time.Time
}

// lockTarget finds the crawl that the tap counts for: the one it names, or else the user's most
// recently started crawl in which targetBar is an open stop.
func lockTarget(tx *gorm.DB, request tap, targetBar *model.Bar) (target, error) {
	crawlIDs, err := listCandidateCrawlIDs(tx, request, targetBar)
	if err != nil {
		return target{}, err
	}
	if len(crawlIDs) > 1 {
		if err := crawlstore.LockRows(tx, crawlIDs...); err != nil {
			return target{}, err
		}
	}
	var found target
	for _, crawlID := range crawlIDs {
		change, err := crawlstore.Lock(tx, crawlID, func() time.Time { return request.now })
		if err != nil {
			return target{}, err
		}
		if found, err = evaluateTarget(change, request, targetBar); err != nil || found.isOpen {
			return found, err
		}
	}
	return found, nil
}

func listCandidateCrawlIDs(tx *gorm.DB, request tap, targetBar *model.Bar) ([]uuid.UUID, error) {
	if request.crawlID != nil {
		return []uuid.UUID{*request.crawlID}, nil
	}
	var crawlIDs []uuid.UUID
	err := tx.Model(&model.Crawl{}).
		Where("id IN (?)", crawlstore.SelectCrawlIDs(request.userID, model.StatusJoined)).
		Where("state = 'live' OR finished_at > ?", request.occurredAt).
		Where("started_at < ?", request.occurredAt.Add(rules.Cooldown)).
		Where("EXISTS (SELECT FROM stops WHERE stops.crawl_id = crawls.id AND ? IN (bar_id, previous_bar_id))", targetBar.ID).
		Order("started_at DESC, id").Pluck("id", &crawlIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the live crawls of user %s: %w", request.userID, err)
	}
	return crawlIDs, nil
}

// evaluateTarget returns the zero target, which makes the check-in an ordinary one, when the crawl
// is not in play or the user left it while the tap was queued.
func evaluateTarget(change crawlstore.Change, request tap, targetBar *model.Bar) (target, error) {
	crawl := change.Crawl
	if rules.HasLeft(crawl, request.userID) {
		return target{}, nil
	}
	member, err := rules.RequireMember(crawl, request.userID)
	if err != nil || !rules.IsInPlay(crawl, request.occurredAt, request.now) {
		return target{}, err
	}
	found := target{Change: change, member: member, stop: rules.FindStopForTap(crawl, targetBar.ID, request.occurredAt), visitedAt: request.occurredAt}
	found.isOpen = slices.Contains(rules.ListOpenStops(crawl, member), found.stop)
	if found.isOpen {
		found.visitedAt = rules.ClampVisitTime(crawl, member, found.stop, request.occurredAt)
	} else if request.crawlID == nil {
		return found, nil
	}
	return found, cmp.Or(
		rules.CheckFreeze(crawl, member, request.occurredAt, request.now),
		rules.CheckFreeze(crawl, member, found.visitedAt, request.now),
	)
}

// isLinkedAtStart reports whether checkIn was made before Start and already counts for the stop.
// The user may not know that, so their tap succeeds instead of meeting the cooldown.
func (t target) isLinkedAtStart(checkIn *model.CheckIn) bool {
	return checkIn != nil && t.stop != nil && checkIn.OccurredAt.Before(*t.Crawl.StartedAt) &&
		rules.FindVisit(t.Crawl, t.member.ID, t.stop.ID) != nil
}
