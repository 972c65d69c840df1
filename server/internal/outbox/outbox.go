// Package outbox stores work owed to another service in the transaction that causes it, and
// retries that work until it succeeds.
package outbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	batchSize      = 50
	handlerTimeout = 20 * time.Second
	retryBaseDelay = 5 * time.Second
	// maxRetryExponent caps the retry delay at about 43 minutes.
	maxRetryExponent = 9
)

// Handler does the work of one task. It may run more than once for the same payload.
type Handler func(ctx context.Context, payload string) error

type outboxTask struct {
	ID           int64
	Kind         string
	Payload      string
	AttemptCount int
	RunAt        *time.Time
}

// Add queues a task that is due at once.
func Add(tx *gorm.DB, kind, payload string) error {
	return tx.Create(&outboxTask{Kind: kind, Payload: payload}).Error
}

// Schedule queues a task that is due at runAt, and returns its id for Cancel.
func Schedule(tx *gorm.DB, kind, payload string, runAt time.Time) (int64, error) {
	task := outboxTask{Kind: kind, Payload: payload, RunAt: &runAt}
	err := tx.Create(&task).Error
	return task.ID, err
}

// Cancel removes a scheduled task.
func Cancel(tx *gorm.DB, taskID int64) error {
	return tx.Delete(&outboxTask{}, taskID).Error
}

// Process runs every task that is due at now with the handler of its kind. A failed task stays,
// and is due again after a delay that doubles with each attempt.
func Process(ctx context.Context, db *gorm.DB, handlers map[string]Handler, now time.Time) error {
	db = db.WithContext(ctx)
	var failures []error
	for {
		tasks, err := claimDueTasks(db, now)
		if err != nil || len(tasks) == 0 {
			return errors.Join(append(failures, err)...)
		}
		for _, task := range tasks {
			if err := runTask(ctx, db, handlers, task); err != nil {
				failures = append(failures, fmt.Errorf("outbox task %d (%s): %w", task.ID, task.Kind, err))
			}
		}
	}
}

// claimDueTasks schedules the next attempt before the work starts, so a crash needs no recovery.
func claimDueTasks(db *gorm.DB, now time.Time) ([]outboxTask, error) {
	var tasks []outboxTask
	err := db.Raw(`
		UPDATE outbox_tasks SET
			attempt_count = attempt_count + 1,
			run_at = ?::timestamptz + make_interval(secs => ? * power(2, least(attempt_count, ?)))
		WHERE id IN (
			SELECT id FROM outbox_tasks WHERE run_at IS NULL OR run_at <= ?
			ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED
		)
		RETURNING *`,
		now, retryBaseDelay.Seconds(), maxRetryExponent, now, batchSize,
	).Scan(&tasks).Error
	return tasks, err
}

func runTask(ctx context.Context, db *gorm.DB, handlers map[string]Handler, task outboxTask) error {
	handler, ok := handlers[task.Kind]
	if !ok {
		return errors.New("no handler is registered")
	}
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	if err := handler(ctx, task.Payload); err != nil {
		return err
	}
	return db.Delete(&task).Error
}
