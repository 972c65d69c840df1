package app

import (
	"context"
	"errors"
	"time"

	"hopline/internal/idempotency"
	"hopline/internal/jobs"
	"hopline/internal/outbox"
	"hopline/internal/ratelimit"
)

const (
	outboxInterval = 5 * time.Second
	expiryInterval = 10 * time.Minute
)

func (a *App) addJob(name string, interval time.Duration, run func(context.Context) error) {
	a.Jobs = append(a.Jobs, jobs.Job{Name: name, Interval: interval, Run: run})
}

func (a *App) wireMaintenance() {
	a.addJob("process-outbox", outboxInterval, func(ctx context.Context) error {
		return outbox.Process(ctx, a.DB, a.outboxHandlers, a.Clock.Now())
	})
	a.addJob("expire-sessions", expiryInterval, a.Sessions.DeleteExpired)
	a.addJob("expire-request-records", expiryInterval, func(ctx context.Context) error {
		db, now := a.DB.WithContext(ctx), a.Clock.Now()
		return errors.Join(idempotency.DeleteExpired(db, now), ratelimit.DeleteExpired(db, now))
	})
}
