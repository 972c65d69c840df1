package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CleanLine returns text as one line, with each run of white space and control characters
// replaced by one space. The result is empty when text has no visible character. It is never
// longer than text, so a length limit checked earlier still holds.
func CleanLine(text string) string {
	line := strings.Join(strings.FieldsFunc(strings.ToValidUTF8(text, ""), isSeparator), " ")
	if !strings.ContainsFunc(line, isVisible) {
		return ""
	}
	return line
}

// CleanLines applies CleanLine to each line of text, and drops leading and trailing empty lines.
func CleanLines(text string) string {
	var lines []string
	for line := range strings.Lines(text) {
		lines = append(lines, CleanLine(line))
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// NormalizeIdentifier returns an email address or username in lower case and standard width, without
// surrounding spaces and the direction marks that a copy from a contact card adds.
func NormalizeIdentifier(text string) string {
	return strings.ToLower(CleanLine(norm.NFKC.String(text)))
}

// FoldWithoutSpaces returns only the letters and digits of Fold(text).
func FoldWithoutSpaces(text string) string {
	return strings.ReplaceAll(Fold(text), " ", "")
}

// isSeparator includes the bidirectional controls, which could reorder the text around a name.
func isSeparator(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}
