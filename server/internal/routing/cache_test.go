package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/streettile"
)

func TestCacheEvictsTheLeastRecentlyUsedTileAtItsBound(t *testing.T) {
	tile := newGraph(0, nil)
	cache, err := newTileCache(nil, 1, 2*tile.estimateBytes())
	require.NoError(t, err)
	cache.addGraph(1, tile)
	cache.addGraph(2, tile)
	_, err = cache.getGraph(t.Context(), 1)
	require.NoError(t, err)

	cache.addGraph(3, tile)

	assert.Equal(t, []streettile.Key{1, 3}, cache.graphs.Keys())
	assert.Equal(t, cache.maxBytes, cache.usedBytes)
}
