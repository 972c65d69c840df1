package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout

	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	const invalidCatalogName = "3D000"
	if !hasSQLState(err, invalidCatalogName) {
		return fmt.Errorf("PostgreSQL is not reachable at DATABASE_URL: %w", err)
	}

	return executeOnDatabase(ctx, connectionConfig, "CREATE DATABASE %s")
}

// Drop drops the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return executeOnDatabase(ctx, connectionConfig, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnDatabase formats statement with the configured database's name, and runs it from the postgres database.
func executeOnDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig, statement string) error {
	statement = fmt.Sprintf(statement, pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to the postgres database: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
