// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"hopline/internal/config"
	"hopline/migrations"
)

const (
	connectTimeout     = 5 * time.Second
	maxIdleTime        = time.Minute
	lockRetryPeriodS   = 1
	lockRetryThreshold = 600
)

// Open connects to PostgreSQL and verifies the connection.
func Open(settings config.Database) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	// JIT compilation costs more than any of the API's short queries.
	connectionConfig.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM's log contains query parameters, which include personal data.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// registerTypes scans times as UTC, and sends UUIDs as bytes instead of converting them through text.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations under an advisory lock, so replicas may call it at once.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryPeriodS, lockRetryThreshold))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
