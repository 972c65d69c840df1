package feed

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/photo"
	"hopline/internal/visibility"
)

const maxPhotosPerItem = 3

// The photos that one author added to one crawl form a group, which takes the sort key of its newest photo.
const photoGroupQuery = `
	SELECT recent.*
	FROM ( @authors ) AS author (id), LATERAL (
		SELECT id, user_id, crawl_id, created_at FROM (SELECT * FROM photos WHERE @photo_visible ) AS candidate
		WHERE user_id = author.id AND (created_at, id) < (@before_time, @before_id) AND created_at >= @oldest_time
		  AND NOT EXISTS (
			SELECT FROM photos
			WHERE user_id = candidate.user_id AND crawl_id = candidate.crawl_id
			  AND (created_at, id) > (candidate.created_at, candidate.id) AND @photo_visible
		  )
		ORDER BY created_at DESC, id DESC LIMIT @row_limit
	) AS recent
	ORDER BY created_at DESC, id DESC LIMIT @row_limit`

func matchVisiblePhotos(filter visibility.Filter) clause.Expr {
	return gorm.Expr("NOT photos.is_hidden AND ?", filter.MatchPhotos("photos"))
}

func loadPhotoGroups(db *gorm.DB, arguments map[string]any) ([]entry, error) {
	var newestPhotos []model.Photo
	if err := db.Raw(photoGroupQuery, arguments).Scan(&newestPhotos).Error; err != nil {
		return nil, fmt.Errorf("load feed photo groups: %w", err)
	}
	entries := make([]entry, len(newestPhotos))
	for index, newest := range newestPhotos {
		entries[index] = entry{id: newest.ID, userID: newest.UserID, crawlID: &newest.CrawlID, item: openapi.FeedItem{
			Kind: openapi.FeedItemKindPhotos, OccurredAt: newest.CreatedAt, Photos: &[]openapi.Photo{}, PhotoCount: new(0),
		}}
	}
	return entries, nil
}

// attachPhotos fills in the count and the newest photos of each photo group among entries.
func (s *Service) attachPhotos(db *gorm.DB, entries []entry, filter visibility.Filter) error {
	itemsByGroup := map[[2]uuid.UUID]openapi.FeedItem{}
	var groups [][]any
	for _, e := range entries {
		if e.item.Kind == openapi.FeedItemKindPhotos {
			itemsByGroup[[2]uuid.UUID{e.userID, *e.crawlID}] = e.item
			groups = append(groups, []any{e.userID, *e.crawlID})
		}
	}
	if len(groups) == 0 {
		return nil
	}

	rankedPhotos := db.Table("photos").
		Select(`*, count(*) OVER (PARTITION BY user_id, crawl_id) AS group_size,
			row_number() OVER (PARTITION BY user_id, crawl_id ORDER BY created_at DESC, id DESC) AS group_rank`).
		Where("(user_id, crawl_id) IN ?", groups).Where(matchVisiblePhotos(filter))
	var rows []struct {
		model.Photo
		GroupSize int
	}
	err := db.Table("(?) AS photos", rankedPhotos).Scopes(photo.PreloadDetails).
		Where("group_rank <= ?", maxPhotosPerItem).Order("group_rank").Find(&rows).Error
	if err != nil {
		return fmt.Errorf("load feed photos: %w", err)
	}
	for _, row := range rows {
		item := itemsByGroup[[2]uuid.UUID{row.UserID, row.CrawlID}]
		*item.Photos = append(*item.Photos, s.Photos.Build(row.Photo))
		*item.PhotoCount = row.GroupSize
	}
	return nil
}
