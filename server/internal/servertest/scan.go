package servertest

import (
	"encoding/hex"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// FindTablesContaining scans every table and returns those with a row that contains any of the values, in any
// letter case, as text or inside a binary column.
func (s *Server) FindTablesContaining(values ...string) []string {
	s.T.Helper()
	tables, err := s.DB.Migrator().GetTables()
	require.NoError(s.T, err)

	var patterns []string
	for _, value := range values {
		patterns = append(patterns, regexp.QuoteMeta(value), hex.EncodeToString([]byte(value)))
	}
	var matchingTables []string
	for _, table := range tables {
		var hasMatch bool
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{table}.Sanitize() + " AS scanned WHERE scanned::text ~* ?)"
		require.NoError(s.T, s.DB.Raw(query, strings.Join(patterns, "|")).Scan(&hasMatch).Error)
		if hasMatch {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}
