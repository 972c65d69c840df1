package appleauth

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	clientSecretLifetime = 5 * time.Minute
	maxResponseBytes     = 64 << 10
)

// ExchangeCode trades a single-use authorization code for the refresh token that Revoke needs.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	body, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err != nil {
		return "", err
	}
	var response struct {
		RefreshToken string `json:"refresh_token"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return "", fmt.Errorf("decode Apple token response: %w", err)
	}
	return response.RefreshToken, nil
}

// Revoke ends the link between the app and the Apple account that refreshToken belongs to.
func (c *Client) Revoke(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	return err
}

func (c *Client) postForm(ctx context.Context, path string, form url.Values) ([]byte, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, fmt.Errorf("sign Apple client secret: %w", err)
	}
	form.Set("client_id", c.config.BundleID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.BaseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read Apple response to %s: %w", path, err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("POST %s: Apple answered status %d: %s", path, response.StatusCode, body)
	}
	return body, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.clock.Now()
	// MapClaims encodes aud as the string that Apple documents; RegisteredClaims would encode an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.BundleID,
		"aud": Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
