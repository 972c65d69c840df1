// Package joincode generates and normalises the codes with which people join a crawl.
package joincode

import (
	"crypto/rand"
	"strings"

	"hopline/internal/textnorm"
)

const (
	length = 8
	// alphabet omits 0, 1, I and O. Its 32 characters divide 256, so a random byte maps without bias.
	alphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// Generate returns a new random code.
func Generate() string {
	code := make([]byte, length)
	_, _ = rand.Read(code) // crypto/rand.Read never returns an error.
	for index, value := range code {
		code[index] = alphabet[int(value)%len(alphabet)]
	}
	return string(code)
}

// Normalize returns a typed or pasted code in upper case, with only its letters and digits.
func Normalize(code string) string {
	return strings.ToUpper(textnorm.FoldWithoutSpaces(code))
}
