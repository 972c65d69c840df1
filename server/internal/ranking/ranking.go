// Package ranking orders competitors and numbers them, with equal ones sharing a rank.
package ranking

import "slices"

// AssignRanks sorts items stably by compare and calls setRank for each. Equal items share a rank
// and the following ranks are skipped, as in 1, 1, 3.
func AssignRanks[Item any](items []Item, compare func(a, b Item) int, setRank func(item *Item, rank int)) {
	slices.SortStableFunc(items, compare)
	rank := 1
	for index := range items {
		if index > 0 && compare(items[index-1], items[index]) != 0 {
			rank = index + 1
		}
		setRank(&items[index], rank)
	}
}
