// Package osmpbf reads the OpenStreetMap PBF format (https://wiki.openstreetmap.org/wiki/PBF_Format).
// It replaces paulmach/osm/osmpbf, which needs zlib's C headers wherever a C compiler is installed.
package osmpbf

import (
	"bytes"
	"compress/zlib"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"runtime"
	"time"

	"github.com/paulmach/osm"
	"golang.org/x/sync/errgroup"
)

// The format's size limits.
const (
	maxBlobHeaderBytes = 64 << 10
	maxBlobBytes       = 32 << 20
)

// Filter selects elements. A nil function skips the whole element type. The functions run
// concurrently and must not keep their argument.
type Filter struct {
	Node     func(*osm.Node) bool
	Way      func(*osm.Way) bool
	Relation func(*osm.Relation) bool
}

// Scan decodes the blocks of input in parallel and calls visit with the selected elements in file order.
// It returns the header's replication timestamp, which is zero when the header has none.
func Scan(ctx context.Context, input io.Reader, filter Filter, visit func(osm.Object)) (time.Time, error) {
	snapshotAt, err := readHeader(input)
	if err != nil {
		return time.Time{}, fmt.Errorf("header: %w", err)
	}

	decoders, decodersCtx := errgroup.WithContext(ctx)
	pendingBlocks := make(chan chan []osm.Object, runtime.GOMAXPROCS(0))
	decoders.Go(func() error {
		defer close(pendingBlocks)
		for decodersCtx.Err() == nil {
			blob, err := readBlob(input, "OSMData")
			if errors.Is(err, io.EOF) {
				return nil
			}
			if err != nil {
				return err
			}
			decoded := make(chan []osm.Object, 1)
			pendingBlocks <- decoded
			decoders.Go(func() error {
				objects, err := decodeBlock(blob, filter)
				decoded <- objects
				return err
			})
		}
		return decodersCtx.Err()
	})

	for decoded := range pendingBlocks {
		for _, object := range <-decoded {
			visit(object)
		}
	}
	return snapshotAt, decoders.Wait()
}

func readHeader(input io.Reader) (time.Time, error) {
	blob, err := readBlob(input, "OSMHeader")
	if err != nil {
		return time.Time{}, err
	}
	data, err := decompressBlob(blob)
	if err != nil {
		return time.Time{}, err
	}

	const requiredFeatureField, replicationTimestampField = 4, 32
	var snapshotAt time.Time
	err = readFields(data, func(f field) error {
		switch f.number {
		case requiredFeatureField:
			if feature := string(f.bytes); feature != "OsmSchema-V0.6" && feature != "DenseNodes" {
				return fmt.Errorf("required feature %q is not supported", feature)
			}
		case replicationTimestampField:
			snapshotAt = time.Unix(int64(f.varint), 0).UTC()
		}
		return nil
	})
	return snapshotAt, err
}

// readBlob returns the next Blob message, or io.EOF when input ends before its first byte.
func readBlob(input io.Reader, expectedType string) ([]byte, error) {
	var headerSize uint32
	if err := binary.Read(input, binary.BigEndian, &headerSize); err != nil {
		return nil, err
	}
	header, err := readBytes(input, uint64(headerSize), maxBlobHeaderBytes)
	if err != nil {
		return nil, err
	}

	const typeField, dataSizeField = 1, 3
	var fields message
	if err := fields.parse(header); err != nil {
		return nil, err
	}
	if blobType := string(fields[typeField].bytes); blobType != expectedType {
		return nil, fmt.Errorf("block has type %q, expected %q", blobType, expectedType)
	}
	return readBytes(input, fields[dataSizeField].varint, maxBlobBytes)
}

func decompressBlob(blob []byte) ([]byte, error) {
	const rawField, rawSizeField, zlibDataField = 1, 2, 3
	var fields message
	if err := fields.parse(blob); err != nil {
		return nil, err
	}
	if fields[rawField].bytes != nil {
		return fields[rawField].bytes, nil
	}
	if fields[zlibDataField].bytes == nil {
		return nil, errors.New("block uses a compression other than zlib")
	}

	decompressor, err := zlib.NewReader(bytes.NewReader(fields[zlibDataField].bytes))
	if err != nil {
		return nil, err
	}
	data, err := readBytes(decompressor, fields[rawSizeField].varint, maxBlobBytes)
	if err != nil {
		return nil, err
	}
	// The checksum is verified only when the stream's end is read.
	if _, err := decompressor.Read(make([]byte, 1)); !errors.Is(err, io.EOF) {
		return nil, errors.Join(errors.New("block does not match its size and checksum"), err)
	}
	return data, nil
}

func readBytes(input io.Reader, size, maxSize uint64) ([]byte, error) {
	if size > maxSize {
		return nil, fmt.Errorf("block has %d bytes, expected at most %d", size, maxSize)
	}
	data := make([]byte, size)
	_, err := io.ReadFull(input, data)
	if errors.Is(err, io.EOF) {
		err = io.ErrUnexpectedEOF
	}
	return data, err
}
