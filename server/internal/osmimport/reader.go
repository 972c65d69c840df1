package osmimport

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/paulmach/osm"

	"hopline/internal/osmpbf"
)

// pass is one reading of the file. It visits the elements that its filter selects, in file order.
type pass struct {
	description string
	filter      osmpbf.Filter
	visit       func(osm.Object)
}

// scanFunc runs one pass over input and returns the snapshot time, which is zero when the file states none.
type scanFunc func(ctx context.Context, input io.Reader, current pass) (time.Time, error)

// fileReader reads an OpenStreetMap file once per pass.
type fileReader struct {
	file       io.ReadSeeker
	progress   Progress
	scan       scanFunc
	snapshotAt time.Time
}

// newFileReader detects the format from the content, since Overpass downloads have no file extension.
func newFileReader(file io.ReadSeeker, progress Progress) (*fileReader, error) {
	prefix, err := io.ReadAll(io.LimitReader(file, 32))
	if err != nil {
		return nil, err
	}
	reader := &fileReader{file: file, progress: progress}
	switch {
	case bytes.Contains(prefix, []byte("OSMHeader")):
		reader.scan = scanPBF
	case bytes.HasPrefix(bytes.TrimLeft(prefix, "\ufeff \t\r\n"), []byte("<")):
		reader.scan = scanXML
	default:
		return nil, errors.New("the file is neither .osm.pbf nor uncompressed .osm XML")
	}
	return reader, nil
}

func (r *fileReader) runPass(ctx context.Context, current pass) error {
	if _, err := r.file.Seek(0, io.SeekStart); err != nil {
		return err
	}
	var input io.Reader = r.file
	if r.progress != nil {
		input = io.TeeReader(input, r.progress.StartPass(current.description))
	}
	var err error
	r.snapshotAt, err = r.scan(ctx, input, current)
	return cmp.Or(ctx.Err(), err)
}

func scanPBF(ctx context.Context, input io.Reader, current pass) (time.Time, error) {
	snapshotAt, err := osmpbf.Scan(ctx, input, current.filter, current.visit)
	if err != nil {
		return time.Time{}, fmt.Errorf("the PBF file is truncated, corrupt or unsupported: %w", err)
	}
	return snapshotAt, nil
}
