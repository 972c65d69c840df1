package osmimport

import (
	"context"
	"encoding/xml"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/paulmach/osm"
)

// overpassCenter is the element that Overpass's `out center` writes in place of a geometry.
type overpassCenter struct {
	Lat float64 `xml:"lat,attr"`
	Lon float64 `xml:"lon,attr"`
}

func (c *overpassCenter) replaceBounds(bounds *osm.Bounds) *osm.Bounds {
	if c == nil {
		return bounds
	}
	return &osm.Bounds{MinLat: c.Lat, MaxLat: c.Lat, MinLon: c.Lon, MaxLon: c.Lon}
}

// xmlScanner decodes OSM XML itself because osmxml drops Overpass's center, meta and remark elements.
type xmlScanner struct {
	pass
	decoder    *xml.Decoder
	hasRoot    bool
	snapshotAt time.Time
}

func scanXML(ctx context.Context, input io.Reader, current pass) (time.Time, error) {
	scanner := xmlScanner{pass: current, decoder: xml.NewDecoder(input)}
	for ctx.Err() == nil {
		token, err := scanner.decoder.Token()
		if err == io.EOF { //nolint:errorlint // Token returns the bare io.EOF only after a complete document.
			break
		}
		if element, isStart := token.(xml.StartElement); isStart {
			err = scanner.readElement(&element)
		}
		if err != nil {
			return time.Time{}, fmt.Errorf("the XML file is truncated or invalid: %w", err)
		}
	}
	return scanner.snapshotAt, nil
}

func (s *xmlScanner) readElement(element *xml.StartElement) error {
	name := element.Name.Local
	switch {
	case !s.hasRoot && name != "osm":
		return fmt.Errorf("the root element is <%s>, expected <osm>", name)
	case !s.hasRoot:
		s.hasRoot = true
		return s.readSnapshotTime(element, "timestamp")
	case name == "meta":
		return s.readSnapshotTime(element, "osm_base")
	case name == "remark":
		return s.readRemark(element)
	case name == "node" && s.filter.Node != nil:
		return s.readNode(element)
	case name == "way" && s.filter.Way != nil:
		return s.readWay(element)
	case name == "relation" && s.filter.Relation != nil:
		return s.readRelation(element)
	default:
		return s.decoder.Skip()
	}
}

func (s *xmlScanner) readSnapshotTime(element *xml.StartElement, attributeName string) error {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == attributeName {
			return s.snapshotAt.UnmarshalText([]byte(attribute.Value))
		}
	}
	return nil
}

// readRemark refuses the well-formed but partial result that Overpass returns after a timeout.
func (s *xmlScanner) readRemark(element *xml.StartElement) error {
	var remark string
	if err := s.decoder.DecodeElement(&remark, element); err != nil {
		return err
	}
	if strings.Contains(remark, "error") {
		return fmt.Errorf("the Overpass query reported %q", strings.TrimSpace(remark))
	}
	return nil
}

func (s *xmlScanner) readNode(element *xml.StartElement) error {
	var node osm.Node
	if err := s.decoder.DecodeElement(&node, element); err != nil {
		return err
	}
	if s.filter.Node(&node) {
		s.visit(&node)
	}
	return nil
}

func (s *xmlScanner) readWay(element *xml.StartElement) error {
	var decoded struct {
		osm.Way
		Center *overpassCenter `xml:"center"`
	}
	if err := s.decoder.DecodeElement(&decoded, element); err != nil {
		return err
	}
	decoded.Bounds = decoded.Center.replaceBounds(decoded.Bounds)
	if s.filter.Way(&decoded.Way) {
		s.visit(&decoded.Way)
	}
	return nil
}

func (s *xmlScanner) readRelation(element *xml.StartElement) error {
	var decoded struct {
		osm.Relation
		Center *overpassCenter `xml:"center"`
	}
	if err := s.decoder.DecodeElement(&decoded, element); err != nil {
		return err
	}
	decoded.Bounds = decoded.Center.replaceBounds(decoded.Bounds)
	if s.filter.Relation(&decoded.Relation) {
		s.visit(&decoded.Relation)
	}
	return nil
}
