// Package appletest is a loopback stand-in for Apple's key, token and revocation endpoints, for tests.
package appletest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth"
)

// Nonce is the nonce in the claims that NewClaims returns.
const Nonce = "3f9c2e7a1b5d4c68a0e1f2b3c4d5e6f7"

const signingKeyID = "test-signing-key"

// Server answers as Apple does. It exchanges authorization code X for refresh token "refresh-X".
type Server struct {
	// Config holds the credentials that the server accepts.
	Config appleauth.Config
	// IsDown makes every endpoint answer 503.
	IsDown atomic.Bool

	signingKey    *rsa.PrivateKey
	clientKey     *ecdsa.PrivateKey
	mutex         sync.Mutex
	revokedTokens []string
}

// Start runs a server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	signingKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	clientKeyDER, err := x509.MarshalPKCS8PrivateKey(clientKey)
	require.NoError(t, err)

	server := &Server{signingKey: signingKey, clientKey: clientKey}
	httpServer := httptest.NewServer(server)
	t.Cleanup(httpServer.Close)
	server.Config = appleauth.Config{
		BaseURL: httpServer.URL, BundleID: "app.hopline.test", TeamID: "TEAM123456", KeyID: "KEY1234567",
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: clientKeyDER})),
	}
	return server
}

// NewClaims returns the claims of a valid identity token for subject, issued at now.
func (s *Server) NewClaims(subject string, now time.Time) jwt.MapClaims {
	return jwt.MapClaims{
		"iss": appleauth.Issuer, "aud": s.Config.BundleID, "sub": subject, "nonce": Nonce,
		"exp": now.Add(10 * time.Minute).Unix(), "email": subject + "@privaterelay.example", "email_verified": true,
	}
}

// SignToken returns an identity token with the given claims.
func (s *Server) SignToken(t testing.TB, claims jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	signedToken, err := token.SignedString(s.signingKey)
	require.NoError(t, err)
	return signedToken
}

// ListRevokedTokens returns the refresh tokens revoked so far.
func (s *Server) ListRevokedTokens() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.revokedTokens)
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	switch {
	case s.IsDown.Load():
		w.WriteHeader(http.StatusServiceUnavailable)
	case r.URL.Path == "/auth/keys":
		_ = json.NewEncoder(w).Encode(map[string]any{"keys": []map[string]string{{
			"kty": "RSA", "kid": signingKeyID, "use": "sig", "alg": "RS256", "e": "AQAB",
			"n": base64.RawURLEncoding.EncodeToString(s.signingKey.N.Bytes()),
		}}})
	case !s.isValidClient(r):
		http.Error(w, `{"error":"invalid_client"}`, http.StatusBadRequest)
	case r.URL.Path == "/auth/token" && r.PostFormValue("grant_type") == "authorization_code":
		_ = json.NewEncoder(w).Encode(map[string]string{"refresh_token": "refresh-" + r.PostFormValue("code")})
	case r.URL.Path == "/auth/revoke":
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.revokedTokens = append(s.revokedTokens, r.PostFormValue("token"))
	default:
		http.Error(w, `{"error":"invalid_request"}`, http.StatusBadRequest)
	}
}

// isValidClient checks the client secret, except for its times: the client under test may run on a manual clock.
func (s *Server) isValidClient(r *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(r.PostFormValue("client_secret"), claims,
		func(*jwt.Token) (any, error) { return &s.clientKey.PublicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithoutClaimsValidation())
	return err == nil && token.Header["kid"] == s.Config.KeyID && r.PostFormValue("client_id") == s.Config.BundleID &&
		claims["iss"] == s.Config.TeamID && claims["sub"] == s.Config.BundleID && claims["aud"] == appleauth.Issuer
}
