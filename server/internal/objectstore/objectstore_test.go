//go:build services

package objectstore_test

import (
	"io"
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"

	"hopline/internal/objectstore"
	"hopline/internal/servicetest"
)

func TestS3Store(t *testing.T) {
	settings := servicetest.StartS3(t).Settings
	store := objectstore.NewS3Store(settings)

	t.Run("returns the stored content", func(t *testing.T) {
		require.NoError(t, store.Put(t.Context(), "photos/a.jpg", []byte("content")))

		reader, err := store.Get(t.Context(), "photos/a.jpg")
		require.NoError(t, err)
		defer reader.Close()
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		require.Equal(t, "content", string(content))
	})

	t.Run("reports a deleted object as missing", func(t *testing.T) {
		require.NoError(t, store.Put(t.Context(), "photos/b.jpg", []byte("content")))
		require.NoError(t, store.Delete(t.Context(), "photos/b.jpg"))

		_, err := store.Get(t.Context(), "photos/b.jpg")
		require.ErrorIs(t, err, fs.ErrNotExist)
	})

	t.Run("deletes a missing object without an error", func(t *testing.T) {
		require.NoError(t, store.Delete(t.Context(), "photos/missing.jpg"))
	})

	t.Run("fails with a wrong secret key", func(t *testing.T) {
		wrongSettings := settings
		wrongSettings.SecretAccessKey = "wrong"

		err := objectstore.NewS3Store(wrongSettings).Put(t.Context(), "photos/c.jpg", []byte("content"))
		require.ErrorContains(t, err, "SignatureDoesNotMatch")
	})
}
