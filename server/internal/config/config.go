// Package config declares the server's settings, which come from environment variables.
package config

import (
	"fmt"
	"net/netip"
	"net/url"
	"strings"
)

const minSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server holds the settings of the HTTP API.
type Server struct {
	Host           string         `env:"HOST"`
	Port           int            `env:"PORT" envDefault:"4000"`
	MetricsAddress string         `env:"METRICS_ADDRESS"`
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	Secret         string         `env:"SESSION_SECRET,notEmpty"`
	ContactEmail   string         `env:"CONTACT_EMAIL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
	AndroidPackageName      string   `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	Apple                   Apple
}

// Apple holds the settings of Sign in with Apple, which is off while BundleID is empty.
type Apple struct {
	BaseURL    string `env:"APPLE_BASE_URL" envDefault:"https://appleid.apple.com"`
	BundleID   string `env:"APPLE_BUNDLE_ID"`
	TeamID     string `env:"APPLE_TEAM_ID"`
	KeyID      string `env:"APPLE_KEY_ID"`
	PrivateKey string `env:"APPLE_PRIVATE_KEY"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// S3 holds the settings of the object store. An empty Endpoint means Amazon S3.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Production holds the settings of `hopline serve` besides Database.
type Production struct {
	Server   Server
	SMTP     SMTP
	S3       S3
	RedisURL string `env:"REDIS_URL,notEmpty"`
}

// Normalize validates the settings and removes a trailing slash from PublicURL.
func (s *Server) Normalize() error {
	if len(s.Secret) < minSecretLength {
		return fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d", len(s.Secret), minSecretLength)
	}
	publicURL, err := url.Parse(s.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return fmt.Errorf("PUBLIC_URL is %q, expected an http or https URL", s.PublicURL)
	}
	s.PublicURL = strings.TrimRight(s.PublicURL, "/")
	return nil
}
