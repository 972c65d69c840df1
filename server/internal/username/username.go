// Package username defines the stored form of usernames.
package username

import (
	"regexp"
	"strings"

	"hopline/internal/apperror"
	"hopline/internal/namefilter"
	"hopline/internal/textnorm"
)

var validPattern = regexp.MustCompile(`^[\p{L}\p{N}_.-][\p{L}\p{M}\p{N}_.-]{2,19}$`)

// Normalize removes surrounding spaces and a leading @, and folds letter case and character width.
func Normalize(input string) string {
	return strings.TrimPrefix(textnorm.NormalizeIdentifier(input), "@")
}

// Parse returns the normalized form of a new username, or a validation error.
func Parse(input string) (string, error) {
	name := Normalize(input)
	if !validPattern.MatchString(name) {
		return "", apperror.Invalid("invalid_username",
			"A username has 3 to 20 letters, numbers, dots, dashes or underscores, and no spaces.")
	}
	return name, namefilter.CheckWithCode("username_not_allowed", "username", name)
}
