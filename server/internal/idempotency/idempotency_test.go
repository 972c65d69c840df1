package idempotency_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/idempotency"
	"hopline/internal/servertest"
)

type fixture struct {
	*servertest.Server
	key        idempotency.Key
	writeCount atomic.Int32
}

func newFixture(t *testing.T) *fixture {
	server := servertest.New(t)
	return &fixture{Server: server, key: idempotency.Key{UserID: server.SignIn("mia").ID, Operation: "write", Value: new("key")}}
}

// runWrite returns the number of the write that produced the result.
func (f *fixture) runWrite(key idempotency.Key) int32 {
	result, err := idempotency.Run(f.DB, key, f.Clock.Now(), func(*gorm.DB) (int32, error) { return f.writeCount.Add(1), nil })
	assert.NoError(f.T, err)
	return result
}

func TestConcurrentReplaysGetTheFirstResult(t *testing.T) {
	f := newFixture(t)
	var group sync.WaitGroup

	for range 8 {
		group.Go(func() { assert.EqualValues(t, 1, f.runWrite(f.key)) })
	}
	group.Wait()

	require.EqualValues(t, 1, f.writeCount.Load())
}

func TestKeyIsScopedToUserAndOperation(t *testing.T) {
	f := newFixture(t)
	otherUser, otherOperation := f.key, f.key
	otherUser.UserID = f.SignIn("jon").ID
	otherOperation.Operation = "other"

	require.Equal(t, []int32{1, 2, 3}, []int32{f.runWrite(f.key), f.runWrite(otherUser), f.runWrite(otherOperation)})
}

func TestFailedWriteDoesNotUseTheKey(t *testing.T) {
	f := newFixture(t)
	_, err := idempotency.Run(f.DB, f.key, f.Clock.Now(), func(*gorm.DB) (int32, error) { return 0, errors.New("refused") })
	require.EqualError(t, err, "refused")

	require.EqualValues(t, 1, f.runWrite(f.key))
}

func TestKeyIsKeptForEightDays(t *testing.T) {
	f := newFixture(t)
	f.runWrite(f.key)

	f.Clock.Advance(8 * 24 * time.Hour)
	f.RunJobs()
	require.Equal(t, 1, f.CountRows("idempotency_keys"))

	f.Clock.Advance(time.Second)
	f.RunJobs()
	require.Zero(t, f.CountRows("idempotency_keys"))
}
