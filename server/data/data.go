// Package data embeds the starter dataset. README.md gives the origin and licence of each file.
package data

import "embed"

// Extracts holds the OpenStreetMap extracts of the starter cities, as NAME.osm.pbf.
//
//go:embed *.osm.pbf
var Extracts embed.FS

// Gazetteer is the gzip-compressed table of towns.
//
//go:embed places.tsv.gz
var Gazetteer []byte
