package live

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

const (
	// maxPositionAge is the age from which a position is neither shown nor kept.
	maxPositionAge = 30 * time.Minute
	// coordinateScale rounds a coordinate to 5 decimals, about a metre.
	coordinateScale = 1e5
)

// A row of positions exists only for a member of a live crawl who shares their location: leaving,
// finishing and turning sharing off each delete it. Moving and reading a row check none of these again.
const (
	movePositionSQL = `
		UPDATE positions SET lat = $3, lon = $4, recorded_at = $5
		WHERE crawl_id = $1 AND user_id = $2 AND EXISTS (SELECT FROM crawls WHERE id = $1 AND started_at > $6)`

	// The locks keep this insert from landing after a concurrent transaction's delete.
	insertPositionSQL = `
		INSERT INTO positions (crawl_id, user_id, lat, lon, recorded_at)
		SELECT crawls.id, users.id, $3, $4, $5
		FROM crawls
		JOIN participants ON participants.crawl_id = crawls.id AND participants.status = ANY($7)
		JOIN users ON users.id = participants.user_id AND users.share_location
		WHERE crawls.id = $1 AND users.id = $2 AND crawls.state = 'live' AND crawls.started_at > $6
		FOR SHARE OF crawls, participants, users
		ON CONFLICT (crawl_id, user_id) DO UPDATE SET lat = excluded.lat, lon = excluded.lon, recorded_at = excluded.recorded_at`
)

// UpdatePosition stores the position of a member of a live crawl who shares their location.
func (s *Service) UpdatePosition(ctx context.Context, userID, crawlID uuid.UUID, input openapi.PositionInput) error {
	now := s.store.Clock.Now()
	arguments := []any{crawlID, userID, roundCoordinate(input.Lat), roundCoordinate(input.Lon), now, now.Add(-rules.MaxLiveDuration)}
	if isMoved, err := s.writePosition(ctx, movePositionSQL, arguments); err != nil || isMoved {
		return err
	}
	if isInserted, err := s.writePosition(ctx, insertPositionSQL, append(arguments, model.MemberStatuses)); err != nil || isInserted {
		return err
	}
	return s.explainRefusedPosition(ctx, userID, crawlID)
}

// writePosition reports whether statement wrote a row.
func (s *Service) writePosition(ctx context.Context, statement string, arguments []any) (bool, error) {
	result, err := s.store.DB.ConnPool.ExecContext(ctx, statement, arguments...)
	if err != nil {
		return false, fmt.Errorf("store a position: %w", err)
	}
	rowCount, err := result.RowsAffected()
	return rowCount > 0, err
}

// DeleteExpiredPositions removes the positions older than maxPositionAge.
func (s *Service) DeleteExpiredPositions(ctx context.Context) error {
	return s.store.DB.WithContext(ctx).Where("recorded_at <= ?", s.store.Clock.Now().Add(-maxPositionAge)).Delete(&model.Position{}).Error
}

func (s *Service) explainRefusedPosition(ctx context.Context, userID, crawlID uuid.UUID) error {
	crawl, err := s.store.Load(ctx, crawlID)
	if err != nil {
		return err
	}
	if _, err := rules.RequireMember(crawl, userID); err != nil {
		return err
	}
	if err := rules.RequireState(crawl, model.StateLive); err != nil {
		return err
	}
	return apperror.Conflict("sharing_off", "Turn on location sharing to show your friends where you are.")
}

// filterPositions keeps the positions of members who are not the viewer's rivals, while the crawl is live.
func (v viewerState) filterPositions(positions []openapi.Position) []openapi.Position {
	visible := make([]openapi.Position, 0, len(positions))
	for _, position := range positions {
		other := rules.FindParticipant(v.crawl, position.UserID)
		if v.crawl.State == model.StateLive && other != nil && rules.IsMember(other) && !v.visibility.IsRival(other) {
			visible = append(visible, position)
		}
	}
	return visible
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateScale) / coordinateScale
}
