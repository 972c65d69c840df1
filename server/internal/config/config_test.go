package config_test

import (
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"hopline/internal/config"
)

var validSecret = strings.Repeat("s", 32)

func TestEveryMissingSettingIsNamed(t *testing.T) {
	_, err := env.ParseAsWithOptions[config.Production](env.Options{Environment: map[string]string{"PORT": "80"}})

	for _, name := range []string{"PUBLIC_URL", "SESSION_SECRET", "CONTACT_EMAIL", "SMTP_HOST", "MAIL_FROM", "S3_BUCKET", "REDIS_URL"} {
		require.ErrorContains(t, err, name)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	settings := config.Server{Secret: "short", PublicURL: "https://hopline.example"}

	require.EqualError(t, settings.Normalize(), "SESSION_SECRET has 5 bytes, expected at least 32")
}

func TestPublicURLNeedsAScheme(t *testing.T) {
	settings := config.Server{Secret: validSecret, PublicURL: "hopline.example"}

	require.ErrorContains(t, settings.Normalize(), "PUBLIC_URL")
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings := config.Server{Secret: validSecret, PublicURL: "https://hopline.example/"}

	require.NoError(t, settings.Normalize())
	require.Equal(t, "https://hopline.example", settings.PublicURL)
}
