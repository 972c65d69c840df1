// Package batch merges concurrent lookups into one query. It uses no timer: a lookup starts at once
// when no query is running, and otherwise joins the next query. Batches therefore grow with the load.
package batch

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"
)

// queryTimeout bounds how long one query can delay the lookups that wait behind it.
const queryTimeout = 5 * time.Second

// Query returns the values of keys, which are distinct. It omits a key that has no value.
type Query[K comparable, V any] func(ctx context.Context, keys []K) (map[K]V, error)

// Loader runs one Query at a time. A lookup never joins a running query, so it sees every write
// that was committed before the lookup began.
type Loader[K comparable, V any] struct {
	query Query[K, V]

	mutex     sync.Mutex
	pending   *batch[K, V]
	isRunning bool
}

type batch[K comparable, V any] struct {
	keys   map[K]struct{}
	values map[K]V
	err    error
	done   chan struct{}
}

// NewLoader returns an idle loader.
func NewLoader[K comparable, V any](query Query[K, V]) *Loader[K, V] {
	return &Loader[K, V]{query: query}
}

// Load returns the value of key. The end of ctx stops the wait, but not the shared query.
func (l *Loader[K, V]) Load(ctx context.Context, key K) (value V, isFound bool, err error) {
	joined := l.addKey(key)
	select {
	case <-joined.done:
		value, isFound = joined.values[key]
		return value, isFound, joined.err
	case <-ctx.Done():
		return value, false, ctx.Err()
	}
}

func (l *Loader[K, V]) addKey(key K) *batch[K, V] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.pending == nil {
		l.pending = &batch[K, V]{keys: map[K]struct{}{}, done: make(chan struct{})}
	}
	l.pending.keys[key] = struct{}{}
	if !l.isRunning {
		l.isRunning = true
		go l.runBatches()
	}
	return l.pending
}

func (l *Loader[K, V]) runBatches() {
	for next := l.takePending(); next != nil; next = l.takePending() {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		next.values, next.err = l.query(ctx, slices.Collect(maps.Keys(next.keys)))
		cancel()
		close(next.done)
	}
}

// takePending returns nil, and marks the loader idle, when no lookup is waiting.
func (l *Loader[K, V]) takePending() *batch[K, V] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	next := l.pending
	l.pending, l.isRunning = nil, next != nil
	return next
}
