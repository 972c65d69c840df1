package routing

import (
	"context"
	"math"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"gorm.io/gorm"

	"hopline/internal/streettile"
)

// tileCache keeps the most recently used graphs of one street revision, up to maxBytes.
type tileCache struct {
	db       *gorm.DB
	revision int64
	maxBytes int64

	mutex     sync.Mutex
	graphs    *simplelru.LRU[streettile.Key, *graph]
	usedBytes int64
}

func newTileCache(db *gorm.DB, revision, maxBytes int64) (*tileCache, error) {
	graphs, err := simplelru.NewLRU[streettile.Key, *graph](math.MaxInt, nil)
	return &tileCache{db: db, revision: revision, maxBytes: maxBytes, graphs: graphs}, err
}

// getGraph returns the graph of a tile, which is empty when no streets were imported there.
func (c *tileCache) getGraph(ctx context.Context, key streettile.Key) (*graph, error) {
	c.mutex.Lock()
	cached, isCached := c.graphs.Get(key)
	c.mutex.Unlock()
	if isCached {
		return cached, nil
	}

	lines, err := streettile.LoadLines(ctx, c.db, []streettile.Key{key})
	if err != nil {
		return nil, err
	}
	loaded := newGraph(key, lines)
	c.addGraph(key, loaded)
	return loaded, nil
}

func (c *tileCache) addGraph(key streettile.Key, loaded *graph) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.graphs.Contains(key) {
		return
	}
	c.graphs.Add(key, loaded)
	c.usedBytes += loaded.estimateBytes()
	for c.usedBytes > c.maxBytes {
		_, evicted, _ := c.graphs.RemoveOldest()
		c.usedBytes -= evicted.estimateBytes()
	}
}
