// Package idempotency makes a replayed write return its first result instead of running again.
package idempotency

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// retention is longer than the 7 days for which a queued action is accepted.
const retention = 8 * 24 * time.Hour

// Key scopes an Idempotency-Key header to a user and an operation. A nil Value disables the check.
type Key struct {
	UserID    uuid.UUID
	Operation string
	Value     *string
}

type idempotencyKey struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Operation string    `gorm:"primaryKey"`
	Key       string    `gorm:"primaryKey"`
	Result    *string
	CreatedAt time.Time
}

// Run calls write in a transaction and stores its result under key. When key already has a result,
// Run returns that without calling write. A concurrent request with the same key waits for the
// first. An error rolls everything back, the key included.
//
// The result outlives account deletions, so it must hold no other user's data: store an id instead.
func Run[T any](db *gorm.DB, key Key, now time.Time, write func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if key.Value == nil {
			result, err = write(tx)
			return err
		}

		record := idempotencyKey{UserID: key.UserID, Operation: key.Operation, Key: *key.Value, CreatedAt: now}
		claim := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
		if claim.Error != nil {
			return claim.Error
		}
		if claim.RowsAffected == 0 {
			result, _, err = Find[T](tx, key)
			return err
		}

		if result, err = write(tx); err != nil {
			return err
		}
		encodedResult, err := json.Marshal(result)
		if err != nil {
			return err
		}
		return tx.Model(&record).Update("result", string(encodedResult)).Error
	})
	return result, err
}

// Find returns the stored result of key. An operation that checks rules or does slow work before
// Run calls Find first.
func Find[T any](db *gorm.DB, key Key) (result T, isFound bool, err error) {
	if key.Value == nil {
		return result, false, nil
	}
	var encodedResults []string
	err = db.Model(&idempotencyKey{}).
		Where("user_id = ? AND operation = ? AND key = ?", key.UserID, key.Operation, *key.Value).
		Pluck("result", &encodedResults).Error
	if err != nil || len(encodedResults) == 0 {
		return result, false, err
	}
	err = json.Unmarshal([]byte(encodedResults[0]), &result)
	return result, true, err
}

// DeleteExpired removes the keys that are past their retention.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Where("created_at < ?", now.Add(-retention)).Delete(&idempotencyKey{}).Error
}
