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

	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to the postgres database: %w", err)
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return connection.Close(ctx)
}
