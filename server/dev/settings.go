package main

import (
	"crypto/rand"
	"errors"
	"io/fs"
	"log/slog"
	"maps"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"hopline/internal/config"
)

type devSettings struct {
	Database      config.Database
	Server        config.Server
	HasDemoData   bool       `env:"DEMO_DATA" envDefault:"true"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	DataDirectory string     `env:"DEV_DATA_DIRECTORY"`
	// IsTemporary replaces the database with a new one on the same server, which is dropped on exit.
	IsTemporary bool `env:"TEMPORARY_DATABASE"`
}

// loadSettings reads the environment over defaults that suit a developer's machine.
func loadSettings() (devSettings, error) {
	variables := map[string]string{
		"DATABASE_URL":       "postgres://postgres@127.0.0.1:5432/hopline_dev",
		"HOST":               "127.0.0.1",
		"PORT":               "4000",
		"CONTACT_EMAIL":      "support@hopline.example",
		"DEV_DATA_DIRECTORY": ".dev-data",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	if variables["PUBLIC_URL"] == "" {
		variables["PUBLIC_URL"] = "http://127.0.0.1:" + variables["PORT"]
	}
	if variables["SESSION_SECRET"] == "" {
		secret, err := loadOrCreateSecret(variables["DEV_DATA_DIRECTORY"])
		if err != nil {
			return devSettings{}, err
		}
		variables["SESSION_SECRET"] = secret
	}
	return env.ParseAsWithOptions[devSettings](env.Options{Environment: variables})
}

// loadOrCreateSecret keeps a random secret across restarts. A fixed one would let anyone on the
// local network forge sessions while the server is open to a phone.
func loadOrCreateSecret(directory string) (string, error) {
	path := filepath.Join(directory, "session-secret")
	storedSecret, err := os.ReadFile(filepath.Clean(path))
	if !errors.Is(err, fs.ErrNotExist) {
		return string(storedSecret), err
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return "", err
	}
	secret := rand.Text() + rand.Text()
	return secret, os.WriteFile(path, []byte(secret), 0o600)
}
