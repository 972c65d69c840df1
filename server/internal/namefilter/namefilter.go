// Package namefilter rejects offensive words in the names that other users see.
package namefilter

import (
	"slices"

	goaway "github.com/TwiN/go-away"

	"hopline/internal/apperror"
)

// ambiguousWords are in go-away's dictionary but occur in real bar names and personal names, such as
// "The Cock Tavern" and "Dick", or are ordinary words in other languages.
var ambiguousWords = []string{
	"ass", "balls", "bastard", "boner", "butt", "cock", "cum", "dick", "dyke", "flange", "hoe", "horny",
	"jerk", "muff", "naked", "nips", "nude", "queer", "sex", "spunk",
}

// embeddedWords are rejected inside a longer word too, because a username has no spaces.
var embeddedWords = []string{"blowjob", "bitch", "cunt", "faggot", "fuck", "nigga", "pedophile", "wanker", "whore"}

var (
	wholeWordDetector = goaway.NewProfanityDetector().
				WithExactWord(true).
				WithCustomDictionary(listUnambiguousWords(), nil, goaway.DefaultFalseNegatives)
	embeddedWordDetector = goaway.NewProfanityDetector().
				WithSanitizeSpaces(false).
				WithCustomDictionary(embeddedWords, []string{"scunthorpe"}, nil)
)

// Check returns a validation error when name contains an offensive word. fieldLabel names the field in the
// user's words, such as "username" or "team name".
func Check(fieldLabel, name string) error {
	return CheckWithCode("name_not_allowed", fieldLabel, name)
}

// CheckWithCode is Check with an error code that identifies the field, for a form with several names.
func CheckWithCode(code, fieldLabel, name string) error {
	if wholeWordDetector.IsProfane(name) || embeddedWordDetector.IsProfane(name) {
		return apperror.Invalid(code, "That "+fieldLabel+" contains a word we don't allow. Try another.")
	}
	return nil
}

func listUnambiguousWords() []string {
	return slices.DeleteFunc(slices.Clone(goaway.DefaultProfanities), func(word string) bool {
		return slices.Contains(ambiguousWords, word)
	})
}
