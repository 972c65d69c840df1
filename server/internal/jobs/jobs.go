// Package jobs runs periodic background work.
package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

// Job is work that repeats at an interval. Run must be safe to repeat and to run concurrently.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// TaskQueue runs each job at its interval until ctx ends.
type TaskQueue interface {
	Run(ctx context.Context, jobs []Job) error
}

// RunAtIntervals calls action for each job at the job's interval and logs its errors. It returns
// when ctx ends.
func RunAtIntervals(ctx context.Context, jobs []Job, action func(context.Context, Job) error) {
	var group sync.WaitGroup
	for _, job := range jobs {
		group.Go(func() {
			ticker := time.NewTicker(job.Interval)
			defer ticker.Stop()
			for {
				if err := action(ctx, job); err != nil && ctx.Err() == nil {
					slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
				}
				select {
				case <-ctx.Done():
					return
				case <-ticker.C:
				}
			}
		})
	}
	group.Wait()
}
