package servertest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hopline/internal/app"
	"hopline/internal/appleauth"
	"hopline/internal/appleauth/appletest"
	"hopline/internal/config"
)

// WithApple turns Sign in with Apple on, with the real client pointed at apple.
func WithApple(t testing.TB, apple *appletest.Server) Option {
	return func(settings *config.Server, dependencies *app.Dependencies) {
		client, err := appleauth.NewClient(t.Context(), apple.Config, dependencies.Clock)
		require.NoError(t, err)
		settings.Apple, dependencies.AppleVerifier = config.Apple(apple.Config), client
	}
}
