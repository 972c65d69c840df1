package batch_test

import (
	"context"
	"errors"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/batch"
)

// doublingQuery takes a second, records its keys, and returns twice each key except 0.
type doublingQuery struct {
	batches [][]int
}

func (q *doublingQuery) run(_ context.Context, keys []int) (map[int]int, error) {
	q.batches = append(q.batches, slices.Sorted(slices.Values(keys)))
	time.Sleep(time.Second)
	values := map[int]int{}
	for _, key := range keys {
		if key != 0 {
			values[key] = 2 * key
		}
	}
	return values, nil
}

// startLoads starts a lookup for each key, each once the previous one is waiting.
func startLoads(ctx context.Context, loader *batch.Loader[int, int], keys ...int) {
	for _, key := range keys {
		go func() { _, _, _ = loader.Load(ctx, key) }()
		synctest.Wait()
	}
}

func TestLookupsDuringAQueryShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		query := &doublingQuery{}
		loader := batch.NewLoader(query.run)
		startLoads(t.Context(), loader, 1, 1, 2, 2)

		value, _, err := loader.Load(t.Context(), 3)

		require.NoError(t, err)
		assert.Equal(t, 6, value)
		assert.Equal(t, [][]int{{1}, {1, 2, 3}}, query.batches)
	})
}

func TestKeyWithoutAValueIsNotFound(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, isFound, err := batch.NewLoader(new(doublingQuery).run).Load(t.Context(), 0)

		require.NoError(t, err)
		assert.False(t, isFound)
	})
}

func TestCancelledLookupDoesNotFailTheOthersInItsBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loader := batch.NewLoader(new(doublingQuery).run)
		startLoads(t.Context(), loader, 1)
		cancelledCtx, cancel := context.WithCancel(t.Context())
		cancel()

		_, _, cancelledErr := loader.Load(cancelledCtx, 2)
		_, _, err := loader.Load(t.Context(), 3)

		require.ErrorIs(t, cancelledErr, context.Canceled)
		require.NoError(t, err)
	})
}

func TestQueryErrorReachesTheLookup(t *testing.T) {
	expectedErr := errors.New("connection refused")
	loader := batch.NewLoader(func(context.Context, []int) (map[int]int, error) { return nil, expectedErr })

	_, _, err := loader.Load(t.Context(), 1)

	require.ErrorIs(t, err, expectedErr)
}

func TestLookupBehindAHangingQuerySucceedsAfterItsTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loader := batch.NewLoader(func(ctx context.Context, keys []int) (map[int]int, error) {
			if keys[0] == 1 {
				<-ctx.Done()
			}
			return nil, ctx.Err()
		})
		startLoads(t.Context(), loader, 1)

		_, _, err := loader.Load(t.Context(), 2)

		require.NoError(t, err)
	})
}
