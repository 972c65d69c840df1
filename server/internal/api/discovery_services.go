package api

import (
	"hopline/internal/bar"
	"hopline/internal/clue"
	"hopline/internal/generator"
	"hopline/internal/place"
	"hopline/internal/route"
)

// DiscoveryServices holds the services behind the discovery operations.
type DiscoveryServices struct {
	Bars      *bar.Service
	Clues     *clue.Service
	Generator *generator.Service
	Places    *place.Service
	Routes    *route.Service
}
