package osmpbf

import "google.golang.org/protobuf/encoding/protowire"

// field is one field of a protocol buffer message. Its wire type decides which value is set.
type field struct {
	number protowire.Number
	varint uint64
	bytes  []byte
}

func readFields(data []byte, visit func(field) error) error {
	for len(data) > 0 {
		number, wireType, tagSize := protowire.ConsumeTag(data)
		if tagSize < 0 {
			return protowire.ParseError(tagSize)
		}
		data = data[tagSize:]

		current := field{number: number}
		var valueSize int
		switch wireType {
		case protowire.VarintType:
			current.varint, valueSize = protowire.ConsumeVarint(data)
		case protowire.BytesType:
			current.bytes, valueSize = protowire.ConsumeBytes(data)
		default:
			valueSize = protowire.ConsumeFieldValue(number, wireType, data)
		}
		if valueSize < 0 {
			return protowire.ParseError(valueSize)
		}
		data = data[valueSize:]

		if err := visit(current); err != nil {
			return err
		}
	}
	return nil
}

// message holds the fields numbered up to 10 of a message without unpacked repeated fields, by number.
type message [11]field

func (m *message) parse(data []byte) error {
	return readFields(data, func(f field) error {
		if int(f.number) < len(m) {
			m[f.number] = f
		}
		return nil
	})
}

// packedReader reads a packed repeated field of varints.
type packedReader struct {
	data []byte
	sum  int64
	// isInvalid is set by a read past the end or of a malformed varint, which returns 0.
	isInvalid bool
}

func (r *packedReader) hasNext() bool {
	return len(r.data) > 0
}

func (r *packedReader) readValue() uint64 {
	value, size := protowire.ConsumeVarint(r.data)
	if size < 0 {
		r.data, r.isInvalid = nil, true
		return 0
	}
	r.data = r.data[size:]
	return value
}

// readDelta returns the next value of a zigzag and delta coded field.
func (r *packedReader) readDelta() int64 {
	r.sum += protowire.DecodeZigZag(r.readValue())
	return r.sum
}
