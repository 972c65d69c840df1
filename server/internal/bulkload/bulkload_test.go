package bulkload_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/bulkload"
	"hopline/internal/servertest"
)

func beginTransaction(t *testing.T) pgx.Tx {
	connection, err := pgx.Connect(t.Context(), servertest.NewDatabaseURL(t))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.PgConn().Conn().Close() })
	tx, err := connection.Begin(t.Context())
	require.NoError(t, err)
	return tx
}

func listIndexes(t *testing.T, tx pgx.Tx) []string {
	var definitions []string
	row := tx.QueryRow(t.Context(), "SELECT array_agg(indexdef ORDER BY indexdef) FROM pg_indexes WHERE tablename = 'places'")
	require.NoError(t, row.Scan(&definitions))
	return definitions
}

func TestIndexesAreAbsentDuringTheLoadAndRestoredAfterIt(t *testing.T) {
	tx := beginTransaction(t)
	expected := listIndexes(t, tx)

	require.NoError(t, bulkload.Run(t.Context(), tx, []string{"places"}, func() error {
		assert.Len(t, listIndexes(t, tx), 1, "only the primary key remains")
		return nil
	}))

	assert.Equal(t, expected, listIndexes(t, tx))
}

func TestForeignKeysAreVerifiedAfterTheLoad(t *testing.T) {
	tx := beginTransaction(t)

	err := bulkload.Run(t.Context(), tx, []string{"place_names"}, func() error {
		_, err := tx.Exec(t.Context(), "INSERT INTO place_names VALUES ('name', 'unknown', true, 0, 0, 0)")
		require.NoError(t, err)
		return nil
	})

	assert.ErrorContains(t, err, "violates foreign key constraint")
}
