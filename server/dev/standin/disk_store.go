package standin

import (
	"context"
	"io"
	"os"
	"path/filepath"
)

// DiskStore is an objectstore.Store that keeps each object as a file under Directory.
type DiskStore struct {
	Directory string
}

// Put writes the file of key.
func (s DiskStore) Put(_ context.Context, key string, content []byte) error {
	path := filepath.Join(s.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// Get opens the file of key.
func (s DiskStore) Get(_ context.Context, key string) (io.ReadCloser, error) {
	return os.OpenInRoot(s.Directory, key)
}

// Delete removes the file of key.
func (s DiskStore) Delete(_ context.Context, key string) error {
	return os.RemoveAll(filepath.Join(s.Directory, key))
}
