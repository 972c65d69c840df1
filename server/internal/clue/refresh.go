package clue

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"hopline/internal/model"
)

var (
	// directionPattern matches the texts of newDirectionHint.
	directionPattern = regexp.MustCompile(`Head about \d+ m [a-z-]+, as the crow flies\.|It's only a few steps from your last stop\.`)
	// nameHintsPattern matches the text of newNameHint, followed by that of newRankHint if any.
	nameHintsPattern = regexp.MustCompile(`^The sign reads “[^”]*•[^”]*”\.( \d+ places fit: pick [^.]+\.)?$`)
)

// RefreshClue returns text with a drafted direction that leads from previous to target. previous is
// nil for the first stop. An unedited draft is drafted again, so that it still fits exactly one
// bar. In an edited draft only the direction changes. Text without a direction is returned as it is.
func RefreshClue(db *gorm.DB, text string, target model.Bar, previous *model.Bar) (string, error) {
	statedDirection, direction := directionPattern.FindString(text), ""
	if previous != nil {
		direction = newDirectionHint(previous.Point(), target.Point()).text
	}
	if statedDirection == "" || statedDirection == direction {
		return text, nil
	}
	if isUnedited(strings.TrimPrefix(text, statedDirection), target) {
		return DraftClue(db, target, previous)
	}
	refreshed := strings.Replace(text, statedDirection, direction, 1)
	if containsName(direction, target.SearchName) || utf8.RuneCountInString(refreshed) > maxClueLength {
		refreshed = strings.Replace(text, statedDirection, "", 1)
	}
	return strings.TrimSpace(refreshed), nil
}

// isUnedited reports whether remainder, a clue after its direction, holds only drafted hints for target.
func isUnedited(remainder string, target model.Bar) bool {
	for _, locationHint := range listLocationHints(target, nil) {
		remainder = strings.TrimPrefix(remainder, " "+locationHint.text)
	}
	return nameHintsPattern.MatchString(strings.TrimSpace(remainder))
}
