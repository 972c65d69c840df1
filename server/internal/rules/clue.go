package rules

import (
	"slices"
	"strings"
	"unicode/utf8"

	"hopline/internal/textnorm"
)

var leadingArticles = []string{
	"the", "a", "an", "der", "die", "das", "le", "la", "les", "l", "el", "los", "las", "il", "lo", "de", "het", "o", "os",
}

// elisionReplacer separates an elided article, as in L'Escale, from its noun.
var elisionReplacer = strings.NewReplacer("l'", "l ", "l’", "l ", "L'", "l ", "L’", "l ")

// MatchesBarName reports whether guess names the bar. It ignores case, accents, punctuation,
// spacing and a leading article, and allows one typo in a name of textnorm.MinLengthForTypo or more.
func MatchesBarName(guess, barName string) bool {
	names, guesses := listSpellings(barName), listSpellings(guess)
	if len(names) == 0 {
		return strings.TrimSpace(guess) == strings.TrimSpace(barName)
	}
	isTypoAllowed := !slices.ContainsFunc(names, func(name string) bool {
		return utf8.RuneCountInString(name) < textnorm.MinLengthForTypo
	})
	for _, name := range names {
		for _, candidate := range guesses {
			if candidate == name || (isTypoAllowed && textnorm.IsOneTypoApart(candidate, name)) {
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
