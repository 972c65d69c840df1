package rules

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"

	"hopline/internal/textnorm"
)

// minLengthForTypo is the length of a name, in characters, from which one typo is allowed.
const minLengthForTypo = 6

var leadingArticles = []string{
	"the", "a", "an", "der", "die", "das", "le", "la", "les", "l", "el", "los", "las", "il", "lo", "de", "het", "o", "os",
}

// elisionReplacer separates an elided article, as in L'Escale, from its noun.
var elisionReplacer = strings.NewReplacer("l'", "l ", "l’", "l ", "L'", "l ", "L’", "l ")

// MatchesBarName reports whether guess names the bar. It ignores case, accents, punctuation,
// spacing and a leading article, and allows one typo in a name of minLengthForTypo or more.
func MatchesBarName(guess, barName string) bool {
	names, guesses := listSpellings(barName), listSpellings(guess)
	if len(names) == 0 {
		return strings.TrimSpace(guess) == strings.TrimSpace(barName)
	}
	isTypoAllowed := !slices.ContainsFunc(names, func(name string) bool {
		return utf8.RuneCountInString(name) < minLengthForTypo
	})
	for _, name := range names {
		for _, candidate := range guesses {
			if candidate == name || (isTypoAllowed && isOneTypoApart(candidate, name)) {
				return true
			}
		}
	}
	return false
}

// listSpellings returns text folded and without spaces, with and without its leading article, and
// with an ampersand both dropped and spelled out.
func listSpellings(text string) []string {
	var spellings []string
	text = elisionReplacer.Replace(text)
	for _, variant := range []string{text, strings.ReplaceAll(text, "&", " and ")} {
		words := strings.Fields(textnorm.Fold(variant))
		if len(words) > 0 {
			spellings = append(spellings, strings.Join(words, ""))
		}
		if len(words) > 1 && slices.Contains(leadingArticles, words[0]) {
			spellings = append(spellings, strings.Join(words[1:], ""))
		}
	}
	return spellings
}

// isOneTypoApart allows one inserted, missing or wrong character, or two adjacent ones swapped.
func isOneTypoApart(a, b string) bool {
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
