package textnorm

import (
	"slices"

	"github.com/agnivade/levenshtein"
)

// MinLengthForTypo is the length of a bar's name, in characters, from which a typo still names it.
const MinLengthForTypo = 6

// IsOneTypoApart reports whether a and b differ by one inserted, missing or wrong character,
// or by two adjacent ones swapped.
func IsOneTypoApart(a, b string) bool {
	if levenshtein.ComputeDistance(a, b) == 1 {
		return true
	}
	characters := []rune(a)
	for index := 1; index < len(characters); index++ {
		swapped := slices.Clone(characters)
		swapped[index-1], swapped[index] = swapped[index], swapped[index-1]
		if string(swapped) == b {
			return true
		}
	}
	return false
}
