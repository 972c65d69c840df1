package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/config"
	"hopline/internal/database"
	"hopline/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"
	maxTestConnections = 6
)

// NewDatabase returns a migrated, empty database that is dropped when the test ends.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(config.Database{URL: NewDatabaseURL(t), MaxConnections: maxTestConnections})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// NewDatabaseURL is NewDatabase for a test that opens its own connections. The database is on the
// server that DATABASE_URL names.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "the tests need PostgreSQL at DATABASE_URL (default %s)", defaultDatabaseURL)

	name := "hopline_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeAsAdministrator(
		fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", name, templateName),
		fmt.Sprintf("ALTER DATABASE %s SET synchronous_commit = off", name),
	))
	t.Cleanup(func() { require.NoError(t, executeAsAdministrator("DROP DATABASE "+name+" WITH (FORCE)")) })
	return getDatabaseURL(name)
}

// getTemplateName returns a database with the current migrations applied, which all test processes share.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "hopline_template_" + migrationsHash

	connection, err := pgx.Connect(ctx, getDatabaseURL("postgres"))
	if err != nil {
		return "", err
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
})

// createTemplate migrates under another name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	if err := executeAsAdministrator("DROP DATABASE IF EXISTS "+partialName+" WITH (FORCE)", "CREATE DATABASE "+partialName); err != nil {
		return err
	}
	db, err := database.Open(config.Database{URL: getDatabaseURL(partialName), MaxConnections: maxTestConnections})
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	if err := database.Close(db); err != nil {
		return err
	}
	return executeAsAdministrator(fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", partialName, name))
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(append([]byte(name), content...))
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}

func executeAsAdministrator(statements ...string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getDatabaseURL("postgres"))
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}

func getDatabaseURL(name string) string {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String()
}
