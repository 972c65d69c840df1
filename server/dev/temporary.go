package main

import (
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"

	"hopline/internal/database"
)

// useTemporaryStorage points settings at a database and a directory that nothing else uses.
func useTemporaryStorage(settings *devSettings) error {
	databaseURL, err := url.Parse(settings.Database.URL)
	if err != nil {
		return errors.New("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/hopline_temporary_" + strings.ToLower(rand.Text())
	settings.Database.URL = databaseURL.String()
	settings.DataDirectory, err = os.MkdirTemp("", "hopline-")
	return err
}

func removeTemporaryStorage(settings devSettings) error {
	return errors.Join(database.Drop(context.Background(), settings.Database.URL), os.RemoveAll(settings.DataDirectory))
}
