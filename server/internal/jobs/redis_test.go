//go:build services

package jobs_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/jobs"
	"hopline/internal/servicetest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
	// century keeps a whole test inside one interval.
	century = 100 * 365 * 24 * time.Hour
)

func startReplica(t *testing.T, redisURL string, replicaJobs ...jobs.Job) {
	queue, err := jobs.NewRedisQueue(redisURL)
	require.NoError(t, err)
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, queue.Run(t.Context(), replicaJobs)) })
	t.Cleanup(group.Wait)
}

func newCountingJob(name string, interval time.Duration, err error) (jobs.Job, *atomic.Int32) {
	var runCount atomic.Int32
	return jobs.Job{Name: name, Interval: interval, Run: func(context.Context) error {
		runCount.Add(1)
		return err
	}}, &runCount
}

func TestTwoReplicasRunAJobOnceInAnInterval(t *testing.T) {
	t.Parallel()
	redis := servicetest.StartRedis(t)
	job, runCount := newCountingJob("rare", century, nil)
	frequentJob, frequentRunCount := newCountingJob("frequent", time.Second, nil)

	startReplica(t, redis.URL, job, frequentJob)
	startReplica(t, redis.URL, job, frequentJob)

	require.Eventually(t, func() bool { return frequentRunCount.Load() >= 3 }, waitTimeout, pollInterval)
	require.EqualValues(t, 1, runCount.Load())
}

func TestFailedJobRunsAgainInTheNextInterval(t *testing.T) {
	t.Parallel()
	job, runCount := newCountingJob("failing", time.Second, errors.New("expected failure"))

	startReplica(t, servicetest.StartRedis(t).URL, job)

	require.Eventually(t, func() bool { return runCount.Load() >= 2 }, waitTimeout, pollInterval)
}

func TestJobsRunOnceRedisIsBack(t *testing.T) {
	t.Parallel()
	redis := servicetest.StartRedis(t)
	redis.Stop()
	job, runCount := newCountingJob("delayed", time.Second, nil)
	startReplica(t, redis.URL, job)

	redis.Start()

	require.Eventually(t, func() bool { return runCount.Load() >= 1 }, waitTimeout, pollInterval)
}
