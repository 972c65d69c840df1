// Package crawlstore loads a crawl with its child rows and serialises every change to it.
//
// A change locks the crawl row, applies the rules to the loaded crawl, writes its facts and ends
// with Settle. A transaction takes the crawl's lock before any lock on a user row.
package crawlstore

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/clock"
	"hopline/internal/model"
	"hopline/internal/rules"
	"hopline/internal/usersummary"
)

// Store reads and changes crawls.
type Store struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Change is one transaction on a locked crawl. Now is read after the lock is taken.
type Change struct {
	Tx    *gorm.DB
	Crawl *model.Crawl
	Now   time.Time
}

// Load returns a consistent snapshot of the crawl. It first finishes a crawl that is overdue.
func (s Store) Load(ctx context.Context, crawlID uuid.UUID) (*model.Crawl, error) {
	var crawl *model.Crawl
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		crawl, err = Find(tx, crawlID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil || !rules.IsOverdue(crawl, s.Clock.Now()) {
		return crawl, err
	}
	if err := s.finishOverdue(ctx, []uuid.UUID{crawlID}); err != nil {
		return nil, err
	}
	return s.Load(ctx, crawlID)
}

// Update runs apply on the locked crawl in a transaction of its own.
func (s Store) Update(ctx context.Context, crawlID uuid.UUID, apply func(Change) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.UpdateIn(tx, crawlID, apply)
	})
}

// UpdateAsOrganiser is Update for an action that only the organiser may take, in one of allowedStates.
func (s Store) UpdateAsOrganiser(
	ctx context.Context, userID, crawlID uuid.UUID, allowedStates []model.CrawlState, apply func(Change) error,
) error {
	return s.Update(ctx, crawlID, func(change Change) error {
		if _, err := rules.RequireOrganiserIn(change.Crawl, userID, allowedStates); err != nil {
			return err
		}
		return apply(change)
	})
}

// UpdateIn runs apply on the locked crawl within tx, then settles the crawl.
func (s Store) UpdateIn(tx *gorm.DB, crawlID uuid.UUID, apply func(Change) error) error {
	change, err := Lock(tx, crawlID, s.Clock.Now)
	if err != nil {
		return err
	}
	if err := apply(change); err != nil {
		return err
	}
	return change.Settle()
}

// Lock takes the crawl's row lock, loads the crawl and finishes it if it is overdue.
func Lock(tx *gorm.DB, crawlID uuid.UUID, getNow func() time.Time) (Change, error) {
	if err := LockRows(tx, crawlID); err != nil {
		return Change{}, err
	}
	crawl, err := Find(tx, crawlID)
	if err != nil {
		return Change{}, err
	}
	change := Change{Tx: tx, Crawl: crawl, Now: getNow()}
	if rules.IsOverdue(crawl, change.Now) {
		if err := change.Finish(rules.GetDeadline(crawl)); err != nil {
			return Change{}, err
		}
		return change, change.Settle()
	}
	return change, nil
}

// LockRows locks crawls in id order. A transaction that changes several crawls calls it first, so
// that two such transactions cannot deadlock.
func LockRows(tx *gorm.DB, crawlIDs ...uuid.UUID) error {
	// NO KEY UPDATE does not block rows that only reference the crawl, such as positions and photos.
	if err := tx.Exec("SELECT FROM crawls WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", crawlIDs).Error; err != nil {
		return fmt.Errorf("lock crawls %v: %w", crawlIDs, err)
	}
	return nil
}

// Find loads the crawl with every child row, as it is stored.
func Find(db *gorm.DB, crawlID uuid.UUID) (*model.Crawl, error) {
	var crawls []model.Crawl
	err := db.Scopes(PreloadProgress, PreloadUsers).
		Preload("Stops.Bar").
		Preload("Stops.PreviousBar").
		Preload("Teams", sortBy("position")).
		Preload("Sabotages", sortBy("created_at, id")).
		Preload("GolfScores").
		Preload("ChallengeCompletions").
		Where("id = ?", crawlID).Find(&crawls).Error
	if err != nil {
		return nil, fmt.Errorf("load crawl %s: %w", crawlID, err)
	}
	if len(crawls) == 0 {
		return nil, rules.ErrCrawlNotFound
	}
	return &crawls[0], nil
}

// PreloadProgress is a scope on crawls that loads the child rows which progress and visibility need.
func PreloadProgress(db *gorm.DB) *gorm.DB {
	return db.Preload("Stops", sortBy("position")).
		Preload("Participants", sortBy("sequence")).
		Preload("Visits", sortBy("sequence")).
		Preload("Unlocks", sortBy("created_at"))
}

// PreloadUsers is a scope on crawls that loads the public profile of each participant.
func PreloadUsers(db *gorm.DB) *gorm.DB {
	return db.Preload("Participants.User", func(db *gorm.DB) *gorm.DB { return db.Select(usersummary.Columns) })
}

// SelectCrawlIDs returns a subquery of the ids of the crawls in which userID has one of statuses.
func SelectCrawlIDs(userID uuid.UUID, statuses ...model.ParticipantStatus) clause.Expr {
	return gorm.Expr("SELECT crawl_id FROM participants WHERE user_id = ? AND status IN ?", userID, statuses)
}

func sortBy(columns string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Order(columns) }
}
