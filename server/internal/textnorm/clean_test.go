package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/textnorm"
)

func TestCleanLineKeepsOnlyWhatAReaderNeeds(t *testing.T) {
	expectedByInput := map[string]string{
		" Friday\t\r\nnight ": "Friday night", "\u0958": "\u0958", "bad\xffbyte": "badbyte",
		"می\u200cخانه": "می\u200cخانه", "\u200b \ufe0f": "",
	}
	for input, expected := range expectedByInput {
		assert.Equal(t, expected, textnorm.CleanLine(input), input)
	}
}

func TestCleanLinesKeepsParagraphs(t *testing.T) {
	assert.Equal(t, "One\n\nTwo", textnorm.CleanLines("\nOne \r\n\r\n Two\a\n"))
}

func TestNormalizeIdentifierAcceptsPastedAndFullWidthText(t *testing.T) {
	for _, input := range []string{" Mia@Example.com ", "\u202amia@example.com\u202c", "ｍｉａ＠ｅｘａｍｐｌｅ．ｃｏｍ"} {
		assert.Equal(t, "mia@example.com", textnorm.NormalizeIdentifier(input), input)
	}
}
