package crawlstore

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Finish moves a live crawl to finished, expires its join code and deletes its positions.
func (c Change) Finish(finishedAt time.Time) error {
	c.Crawl.State, c.Crawl.FinishedAt, c.Crawl.JoinCode = model.StateFinished, &finishedAt, nil
	if err := c.SaveCrawl(); err != nil {
		return err
	}
	err := c.Tx.Exec("UPDATE participants SET finished_at = ? WHERE crawl_id = ? AND status IN ?", finishedAt, c.Crawl.ID, model.MemberStatuses).Error
	if err != nil {
		return fmt.Errorf("set finished_at on the members of crawl %s: %w", c.Crawl.ID, err)
	}
	if err := c.Tx.Where("crawl_id = ?", c.Crawl.ID).Delete(&model.Position{}).Error; err != nil {
		return fmt.Errorf("delete the positions of crawl %s: %w", c.Crawl.ID, err)
	}
	return c.NotifyMembers(openapi.NotificationKindResult, nil, c.Crawl.Title+" has finished. See how it went.")
}

// FinishOverdue finishes every crawl that has been live for rules.MaxLiveDuration.
func (s Store) FinishOverdue(ctx context.Context) error {
	return s.finishOverdueWhere(ctx, s.DB)
}

// FinishOverdueOf finishes the overdue crawls in which userID takes part or is invited.
func (s Store) FinishOverdueOf(ctx context.Context, userID uuid.UUID) error {
	crawlIDs := SelectCrawlIDs(userID, model.StatusInvited, model.StatusJoined, model.StatusWithdrawn)
	return s.finishOverdueWhere(ctx, s.DB.Where("id IN (?)", crawlIDs))
}

func (s Store) finishOverdueWhere(ctx context.Context, query *gorm.DB) error {
	var crawlIDs []uuid.UUID
	err := query.WithContext(ctx).Model(&model.Crawl{}).
		Where("state = 'live' AND started_at <= ?", s.Clock.Now().Add(-rules.MaxLiveDuration)).
		Pluck("id", &crawlIDs).Error
	if err != nil {
		return fmt.Errorf("list overdue crawls: %w", err)
	}
	return s.finishOverdue(ctx, crawlIDs)
}

// finishOverdue continues after a failure, so that one crawl cannot hold up the others.
func (s Store) finishOverdue(ctx context.Context, crawlIDs []uuid.UUID) error {
	var failures []error
	for _, crawlID := range crawlIDs {
		failures = append(failures, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			_, err := Lock(tx, crawlID, s.Clock.Now)
			return err
		}))
	}
	return errors.Join(failures...)
}
