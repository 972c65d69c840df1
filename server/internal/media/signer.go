// Package media issues and verifies the short-lived URLs of stored images.
package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"hopline/internal/clock"
)

// signingPeriod is the shortest lifetime of a URL. The longest is twice that.
const signingPeriod = 30 * time.Minute

// Signer signs URLs under PublicURL/media/.
type Signer struct {
	PublicURL string
	Secret    []byte
	Clock     clock.Clock
}

// SignURL returns the URL of the object under key. It is the same throughout a signing period, so
// that a repeated request gives an equal reply.
func (s Signer) SignURL(key string) string {
	expiresAt := s.Clock.Now().Truncate(signingPeriod).Add(2 * signingPeriod).Unix()
	return fmt.Sprintf("%s/media/%s?expires=%d&signature=%s", s.PublicURL, key, expiresAt, s.computeSignature(key, expiresAt))
}

// IsValid reports whether signature belongs to key and expiresAt (Unix seconds) has not passed.
func (s Signer) IsValid(key string, expiresAt int64, signature string) bool {
	return s.Clock.Now().Unix() < expiresAt && hmac.Equal([]byte(signature), []byte(s.computeSignature(key, expiresAt)))
}

func (s Signer) computeSignature(key string, expiresAt int64) string {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write(fmt.Appendf(nil, "media:%d:%s", expiresAt, key))
	return fmt.Sprintf("%x", mac.Sum(nil)[:16])
}
