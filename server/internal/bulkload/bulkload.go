// Package bulkload fills large tables faster by building their indexes afterwards.
package bulkload

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// listStatementsSQL returns the statements that drop and that restore the non-unique indexes and foreign keys of the tables in $1.
const listStatementsSQL = `
	SELECT string_agg(drop_statement, ';'), string_agg(restore_statement, ';') FROM (
		SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
		FROM pg_index WHERE indrelid = ANY($1::text[]::regclass[]) AND NOT indisunique
		UNION ALL
		SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
			format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
		FROM pg_constraint WHERE conrelid = ANY($1::text[]::regclass[]) AND contype = 'f'
		UNION ALL
		SELECT '', format('ANALYZE %s', table_name) FROM unnest($1::text[]::regclass[]) AS table_name
	) AS statements (drop_statement, restore_statement)`

// Run calls load while tables have no secondary indexes or foreign keys, then restores and verifies
// those and updates the statistics. The tables stay locked against readers until tx ends.
func Run(ctx context.Context, tx pgx.Tx, tables []string, load func() error) error {
	var dropStatements, restoreStatements string
	if err := tx.QueryRow(ctx, listStatementsSQL, tables).Scan(&dropStatements, &restoreStatements); err != nil {
		return fmt.Errorf("list the indexes of %v: %w", tables, err)
	}
	if _, err := tx.Exec(ctx, dropStatements); err != nil {
		return fmt.Errorf("drop the indexes of %v: %w", tables, err)
	}
	if err := load(); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, restoreStatements); err != nil {
		return fmt.Errorf("restore the indexes of %v: %w", tables, err)
	}
	return nil
}
