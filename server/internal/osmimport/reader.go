package osmimport

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"slices"
	"time"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
)

// pass selects the elements of one reading of the file. A nil filter skips the whole element type.
// Filters run concurrently and must not keep their argument; visit runs in file order.
type pass struct {
	description    string
	filterNode     func(*osm.Node) bool
	filterWay      func(*osm.Way) bool
	filterRelation func(*osm.Relation) bool
	visit          func(osm.Object)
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
	return errors.Join(err, ctx.Err())
}

func scanPBF(ctx context.Context, input io.Reader, current pass) (time.Time, error) {
	scanner := osmpbf.New(ctx, input, runtime.GOMAXPROCS(0))
	defer func() { _ = scanner.Close() }()
	scanner.SkipNodes, scanner.FilterNode = current.filterNode == nil, current.filterNode
	scanner.SkipWays, scanner.FilterWay = current.filterWay == nil, current.filterWay
	scanner.SkipRelations, scanner.FilterRelation = current.filterRelation == nil, current.filterRelation

	header, err := scanner.Header()
	if err != nil {
		return time.Time{}, fmt.Errorf("the PBF header is truncated or unsupported: %w", err)
	}
	if header == nil || slices.Contains(header.RequiredFeatures, "HistoricalInformation") {
		return time.Time{}, errors.New("the PBF file is not a snapshot: it has no header or holds edit history")
	}
	// osmpbf panics on the sparse node encoding.
	if !slices.Contains(header.RequiredFeatures, "DenseNodes") {
		return time.Time{}, errors.New("the PBF file does not use dense nodes; rewrite it with `osmium cat`")
	}
	for scanner.Scan() {
		current.visit(scanner.Object())
	}
	if err := scanner.Err(); err != nil {
		return time.Time{}, fmt.Errorf("the PBF file is truncated or corrupt: %w", err)
	}
	return header.ReplicationTimestamp, nil
}
