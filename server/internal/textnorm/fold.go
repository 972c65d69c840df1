// Package textnorm normalises names so that they compare equal however people type them.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// apostrophes are removed rather than treated as separators, so "King's" folds to "kings".
const apostrophes = "'’‘`´ʻʼ"

// letterReplacer covers the lower-case letters that Unicode does not decompose into a base letter and a mark.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "đ", "d", "ð", "d", "þ", "th", "ł", "l", "ı", "i", "ħ", "h", "ς", "σ",
)

// optionalMarks are accents and the vowel points of Hebrew and Arabic. Other marks, such as
// Japanese voicing marks and Indic vowel signs, distinguish words and are kept.
var optionalMarks = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x036f, Stride: 1},
	{Lo: 0x05b0, Hi: 0x05bd, Stride: 1},
	{Lo: 0x064b, Hi: 0x065f, Stride: 1},
	{Lo: 0xfe00, Hi: 0xfe0f, Stride: 1},
}}

// Fold returns text in lower case without accents and punctuation, with words separated by single
// spaces. Letters and digits of every script are kept. The result is empty when text has none.
func Fold(text string) string {
	decomposed := norm.NFKD.String(strings.Map(dropApostrophe, text))
	words := strings.Fields(strings.Map(foldRune, decomposed))
	return norm.NFC.String(letterReplacer.Replace(strings.Join(words, " ")))
}

func dropApostrophe(character rune) rune {
	if strings.ContainsRune(apostrophes, character) {
		return -1
	}
	return character
}

func foldRune(character rune) rune {
	switch {
	case unicode.Is(optionalMarks, character):
		return -1
	case unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark):
		return unicode.ToLower(character)
	default:
		return ' '
	}
}
