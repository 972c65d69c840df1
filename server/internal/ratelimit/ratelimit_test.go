package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hopline/internal/ratelimit"
	"hopline/internal/servertest"
)

var (
	limit = ratelimit.Limit{Name: "test", MaxCount: 1, Window: time.Minute, Message: "Slow down."}
	now   = servertest.StartTime
)

func TestConcurrentRequestsStayWithinTheLimit(t *testing.T) {
	db := servertest.NewDatabase(t)
	var allowedCount atomic.Int32
	var group sync.WaitGroup

	for range 10 {
		group.Go(func() {
			if limit.Consume(db, "mia", now) == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	require.EqualValues(t, 1, allowedCount.Load())
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	db := servertest.NewDatabase(t)
	require.NoError(t, limit.Consume(db, "mia", now))

	require.NoError(t, limit.Consume(db, "jon", now))
}

func TestRefusedRequestDoesNotExtendTheWindow(t *testing.T) {
	db := servertest.NewDatabase(t)
	require.NoError(t, limit.Consume(db, "mia", now))
	require.EqualError(t, limit.Consume(db, "mia", now.Add(59*time.Second)), "rate_limited: Slow down.")

	require.NoError(t, limit.Consume(db, "mia", now.Add(time.Minute)))
}
