package place

import (
	"slices"
	"strings"

	"hopline/internal/textnorm"
)

const (
	// minPrefixBytes keeps a prefix selective: three Latin letters, or one CJK character.
	minPrefixBytes = 3
	// minAlternatePrefixBytes is longer, because some alternate name of every city starts with "san".
	minAlternatePrefixBytes = 4
	// Queries of this many characters also match names that are one typo away.
	minLengthForTypo = 5
	maxLengthForTypo = 30
)

// searchQuery is a folded query. It contains no LIKE wildcard and no "|", because folding removes punctuation.
type searchQuery struct {
	name []rune
	// qualifier is the region or country after a comma, as in "London, Ontario".
	qualifier string
}

func parseQuery(text string) searchQuery {
	name, qualifier, _ := strings.Cut(text, ",")
	return searchQuery{name: []rune(textnorm.Fold(name)), qualifier: textnorm.Fold(qualifier)}
}

func (q searchQuery) allowsTypo() bool {
	return len(q.name) >= minLengthForTypo && len(q.name) <= maxLengthForTypo
}

// listTypoPatterns returns the LIKE patterns of the names that are one wrong, missing, extra or
// swapped character away.
func (q searchQuery) listTypoPatterns() []string {
	patterns := []string{string(q.name) + "_"}
	for index := range q.name {
		before, rest, after := string(q.name[:index]), string(q.name[index:]), string(q.name[index+1:])
		patterns = append(patterns, before+"_"+after, before+"_"+rest, before+after)
		if index > 0 {
			patterns = append(patterns, q.swapAt(index))
		}
	}
	return patterns
}

// swapAt returns the name with the character at index and the one before it exchanged.
func (q searchQuery) swapAt(index int) string {
	swapped := slices.Clone(q.name)
	swapped[index-1], swapped[index] = swapped[index], swapped[index-1]
	return string(swapped)
}

// splitName returns the halves of the name, and the name with the characters at the cut exchanged.
// A name that is one typo away starts with head, ends with tail or equals swapped, so indexes find it.
func (q searchQuery) splitName() (head, tail, swapped string) {
	middle := len(q.name) / 2
	return string(q.name[:middle]), string(q.name[middle:]), q.swapAt(middle)
}

// getPrefixEnd returns the exclusive upper bound of the strings that start with prefix, in byte order.
func getPrefixEnd(prefix string) string {
	return prefix + "\U0010FFFF"
}

func reverseString(text string) string {
	characters := []rune(text)
	slices.Reverse(characters)
	return string(characters)
}
