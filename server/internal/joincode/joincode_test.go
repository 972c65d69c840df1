package joincode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/joincode"
)

func TestNormalizeAcceptsACodeAsKeyboardsAndChatAppsWriteIt(t *testing.T) {
	for _, input := range []string{" abcd-2345 ", "ABCD–2345", "ＡＢＣＤ２３４５", "\u200eABCD2345\u200b", "“ABCD 2345”."} {
		assert.Equal(t, "ABCD2345", joincode.Normalize(input), input)
	}
}
