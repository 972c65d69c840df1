package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/textnorm"
)

func TestFold(t *testing.T) {
	expectedByInput := map[string]string{
		"München":             "munchen",
		"  The King’s  Head ": "the kings head",
		"O´Malley's":          "omalleys",
		"St.Urho-Pub (No. 2)": "st urho pub no 2",
		"Straße Øl Łódź":      "strasse ol lodz",
		"İSTANBUL Kadıköy":    "istanbul kadikoy",
		"Пивной БАР":          "пивнои бар",
		"ΟΔΌΣ οδός":           "οδοσ οδοσ",
		"ＢＡＲ　ﾊﾞｰ・渋谷":          "bar バー 渋谷",
		"서울":                  "서울",
		"दिल्ली":              "दिल्ली",
		"100% _\x00 ❤️":       "100",
		"?!":                  "",
	}
	for input, expected := range expectedByInput {
		assert.Equal(t, expected, textnorm.Fold(input), "input %q", input)
	}
}
