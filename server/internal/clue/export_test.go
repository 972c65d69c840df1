package clue

import (
	"slices"

	"hopline/internal/geo"
	"hopline/internal/model"
)

// DraftAndListFitting returns the clue of target, and the names of the nearby bars that fit it.
func DraftAndListFitting(target model.Bar, previous *model.Bar, bars []model.Bar) (text string, fittingNames []string) {
	hints := draftHints(target, previous, bars)
	for _, bar := range bars {
		isNearby := geo.DistanceM(target.Point(), bar.Point()) <= nearbyRadiusM
		if isNearby && !slices.ContainsFunc(hints, func(h hint) bool { return !h.fits(bar) }) {
			fittingNames = append(fittingNames, bar.Name)
		}
	}
	return joinHints(hints), fittingNames
}
