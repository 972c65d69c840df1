// Package appleauth is the server side of Sign in with Apple: identity token verification, the authorization
// code exchange and token revocation.
package appleauth

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/time/rate"

	"hopline/internal/clock"
)

// Issuer is the iss claim of Apple's identity tokens and the audience of the client secret.
const Issuer = "https://appleid.apple.com"

const (
	requestTimeout     = 5 * time.Second
	keyRefetchInterval = 2 * time.Second
)

var (
	// ErrInvalidToken means that Apple did not issue the token for this app and nonce, or that it has expired.
	ErrInvalidToken = errors.New("invalid Apple identity token")
	// ErrUnavailable means that Apple's public keys could not be fetched.
	ErrUnavailable = errors.New("no Apple public keys are available")
)

// Identity is the user that a verified identity token stands for.
type Identity struct {
	Subject string
	// Email is empty unless the token carries an address that Apple has verified.
	Email string
}

// Verifier is the part of Apple's service that accounts depend on.
type Verifier interface {
	Verify(ctx context.Context, identityToken, nonce string) (Identity, error)
	ExchangeCode(ctx context.Context, authorizationCode string) (refreshToken string, err error)
	Revoke(ctx context.Context, refreshToken string) error
}

// Config holds the app's credentials from the Apple Developer portal.
type Config struct {
	// BaseURL is the address of Apple's service, https://appleid.apple.com in production.
	BaseURL  string
	BundleID string
	TeamID   string
	KeyID    string
	// PrivateKey is the PEM text of the .p8 key file.
	PrivateKey string
}

// Client implements Verifier over HTTP.
type Client struct {
	config     Config
	clock      clock.Clock
	keys       keyfunc.Keyfunc
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
}

// NewClient fetches Apple's public keys and refreshes them until ctx ends. It succeeds while Apple is unreachable;
// Verify then fetches the keys on demand.
func NewClient(ctx context.Context, config Config, clock clock.Clock) (*Client, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse Apple private key: %w", err)
	}
	keys, err := keyfunc.NewDefaultOverrideCtx(ctx, []string{config.BaseURL + "/auth/keys"}, keyfunc.Override{
		HTTPTimeout:       requestTimeout,
		RateLimitWaitMax:  requestTimeout,
		RefreshUnknownKID: rate.NewLimiter(rate.Every(keyRefetchInterval), 1),
	})
	if err != nil {
		return nil, fmt.Errorf("create Apple key set: %w", err)
	}
	return &Client{
		config: config, clock: clock, keys: keys, privateKey: privateKey,
		httpClient: &http.Client{Timeout: requestTimeout},
	}, nil
}

type identityClaims struct {
	jwt.RegisteredClaims
	Nonce string `json:"nonce"`
	Email string `json:"email"`
	// EmailVerified is a JSON boolean or a string.
	EmailVerified any `json:"email_verified"`
}

// Verify checks the signature, issuer, audience, expiry and nonce of identityToken.
func (c *Client) Verify(ctx context.Context, identityToken, nonce string) (Identity, error) {
	var claims identityClaims
	_, err := jwt.ParseWithClaims(identityToken, &claims, c.keys.KeyfuncCtx(ctx),
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(Issuer),
		jwt.WithAudience(c.config.BundleID),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(c.clock.Now))
	if errors.Is(err, keyfunc.ErrKeyfunc) && !c.hasKeys(ctx) {
		return Identity{}, ErrUnavailable
	}
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}
	if claims.Subject == "" || claims.Nonce == "" || claims.Nonce != nonce {
		return Identity{}, fmt.Errorf("%w: sub is empty or nonce does not match", ErrInvalidToken)
	}

	identity := Identity{Subject: claims.Subject}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.Email = claims.Email
	}
	return identity, nil
}

func (c *Client) hasKeys(ctx context.Context) bool {
	keys, err := c.keys.Storage().KeyReadAll(ctx)
	return err == nil && len(keys) > 0
}
