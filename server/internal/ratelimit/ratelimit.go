// Package ratelimit counts requests in PostgreSQL, so that every replica shares the limits.
package ratelimit

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"gorm.io/gorm"

	"hopline/internal/apperror"
)

// Limit allows MaxCount requests for each subject in a Window that opens with the first request.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
	// Message is shown to the user on a refusal.
	Message string
}

// Consume counts one request of subject, and returns a rate_limited error past the limit. Call it
// outside the request's transaction when a refused request must count too. Only a hash of subject
// is stored.
func (l Limit) Consume(db *gorm.DB, subject string, now time.Time) error {
	var requestCount int
	err := db.Raw(`
		INSERT INTO rate_limits AS current (key_hash, request_count, expires_at)
		VALUES (@key_hash, 1, @expires_at)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN current.expires_at <= @now THEN 1 ELSE current.request_count + 1 END,
			expires_at = CASE WHEN current.expires_at <= @now THEN excluded.expires_at ELSE current.expires_at END
		RETURNING request_count`,
		map[string]any{"key_hash": l.hashKey(subject), "expires_at": now.Add(l.Window), "now": now},
	).Scan(&requestCount).Error
	if err != nil {
		return err
	}
	if requestCount > l.MaxCount {
		return apperror.RateLimited("rate_limited", l.Message)
	}
	return nil
}

// Refund takes back one request that Consume counted, for a limit that applies to failures only.
func (l Limit) Refund(db *gorm.DB, subject string) error {
	return db.Exec("UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = ?", l.hashKey(subject)).Error
}

func (l Limit) hashKey(subject string) string {
	keyHash := sha256.Sum256([]byte(l.Name + ":" + subject))
	return hex.EncodeToString(keyHash[:])
}

// DeleteExpired removes the counters whose window has closed.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Exec("DELETE FROM rate_limits WHERE expires_at <= ?", now).Error
}
