package standin

import (
	"context"

	"hopline/internal/jobs"
)

// TaskQueue is a jobs.TaskQueue that runs the jobs in this process, without Redis.
type TaskQueue struct{}

// Run runs each job at its interval until ctx ends.
func (TaskQueue) Run(ctx context.Context, periodicJobs []jobs.Job) error {
	jobs.RunAtIntervals(ctx, periodicJobs, func(ctx context.Context, job jobs.Job) error { return job.Run(ctx) })
	return nil
}
