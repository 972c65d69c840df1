// Package session issues and verifies revocable session tokens. A token is a JWT that names a row of the
// sessions table, and is valid only while that row exists.
package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/batch"
	"hopline/internal/clock"
	"hopline/internal/model"
)

// Lifetime is the time from sign-in until a session expires.
const Lifetime = 180 * 24 * time.Hour

// ErrInvalid is returned for a malformed, forged, expired or revoked token.
var ErrInvalid = apperror.Unauthorized("unauthorized", "Your session has ended. Sign in again.")

// Identity is the caller that a verified token stands for.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Service creates, verifies and revokes sessions.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Secret []byte

	userIDs *batch.Loader[uuid.UUID, uuid.UUID]
}

// NewService returns a service that signs tokens with secret.
func NewService(db *gorm.DB, serverClock clock.Clock, secret []byte) *Service {
	service := &Service{DB: db, Clock: serverClock, Secret: secret}
	service.userIDs = batch.NewLoader(service.loadUserIDs)
	return service
}

// Create starts a session for userID and returns its token.
func (s *Service) Create(ctx context.Context, userID uuid.UUID) (string, error) {
	return s.CreateInTransaction(s.DB.WithContext(ctx), userID, s.Clock.Now())
}

// CreateInTransaction is Create within the caller's transaction.
func (s *Service) CreateInTransaction(tx *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	row := model.Session{ID: uuid.New(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(Lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(s.Secret)
}

// Verify returns the identity behind token, or ErrInvalid. A database failure is returned as such, so that an
// outage does not sign users out.
func (s *Service) Verify(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Identity{}, ErrInvalid
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, ErrInvalid
	}

	userID, isFound, err := s.userIDs.Load(ctx, sessionID)
	if err != nil {
		return Identity{}, fmt.Errorf("load session: %w", err)
	}
	if !isFound {
		return Identity{}, ErrInvalid
	}
	return Identity{UserID: userID, SessionID: sessionID}, nil
}

// loadUserIDs returns the user of each session. It serves every request, so it skips GORM's statement building.
func (s *Service) loadUserIDs(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	// The subselect hides the array's length from the planner, which would otherwise plan each batch anew.
	rows, err := s.DB.ConnPool.QueryContext(ctx, "SELECT id, user_id FROM sessions JOIN unnest((SELECT $1::uuid[])) AS id USING (id)", sessionIDs)
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	userIDs := make(map[uuid.UUID]uuid.UUID, len(sessionIDs))
	for rows.Next() {
		var sessionID, userID uuid.UUID
		if err := rows.Scan(&sessionID, &userID); err != nil {
			return nil, err
		}
		userIDs[sessionID] = userID
	}
	return userIDs, rows.Err()
}

// Revoke ends one session.
func (s *Service) Revoke(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.Session{ID: sessionID}).Error
}

// DeleteExpired removes the sessions past their lifetime.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&model.Session{}).Error
}
