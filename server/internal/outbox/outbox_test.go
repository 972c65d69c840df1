package outbox_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/outbox"
	"hopline/internal/servertest"
)

var now = servertest.StartTime

// processTasks returns the payloads that were attempted. The handler fails for the payload "failing".
func processTasks(t *testing.T, db *gorm.DB, now time.Time) ([]string, error) {
	var payloads []string
	err := outbox.Process(t.Context(), db, map[string]outbox.Handler{"test": func(_ context.Context, payload string) error {
		payloads = append(payloads, payload)
		if payload == "failing" {
			return errors.New("service is down")
		}
		return nil
	}}, now)
	return payloads, err
}

func TestSuccessfulTaskRunsOnce(t *testing.T) {
	db := servertest.NewDatabase(t)
	require.NoError(t, outbox.Add(db, "test", "a"))

	firstPayloads, err := processTasks(t, db, now)
	require.NoError(t, err)
	laterPayloads, err := processTasks(t, db, now.Add(time.Hour))
	require.NoError(t, err)

	require.Equal(t, []string{"a"}, firstPayloads)
	require.Empty(t, laterPayloads)
}

func TestFailedTaskDoesNotHoldUpOthers(t *testing.T) {
	db := servertest.NewDatabase(t)
	require.NoError(t, outbox.Add(db, "test", "failing"))
	require.NoError(t, outbox.Add(db, "test", "b"))

	payloads, err := processTasks(t, db, now)

	require.ErrorContains(t, err, "service is down")
	require.ElementsMatch(t, []string{"failing", "b"}, payloads)
}

func TestRetryDelayDoubles(t *testing.T) {
	db := servertest.NewDatabase(t)
	require.NoError(t, outbox.Add(db, "test", "failing"))

	var attemptSeconds []int
	for second := range 40 {
		if payloads, _ := processTasks(t, db, now.Add(time.Duration(second)*time.Second)); len(payloads) > 0 {
			attemptSeconds = append(attemptSeconds, second)
		}
	}

	require.Equal(t, []int{0, 5, 15, 35}, attemptSeconds)
}

func TestCancelledTaskNeverRuns(t *testing.T) {
	db := servertest.NewDatabase(t)
	taskID, err := outbox.Schedule(db, "test", "a", now)
	require.NoError(t, err)
	require.NoError(t, outbox.Cancel(db, taskID))

	payloads, err := processTasks(t, db, now.Add(time.Hour))

	require.NoError(t, err)
	require.Empty(t, payloads)
}
