package api

import (
	"context"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"

	"hopline/internal/openapi"
	"hopline/internal/pagination"
)

// ListPhotos handles GET /crawls/{crawlId}/photos.
func (s *Server) ListPhotos(ctx context.Context, request openapi.ListPhotosRequestObject) (openapi.ListPhotosResponseObject, error) {
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	photos, err := s.Photos.List(ctx, getUserID(ctx), request.CrawlID, page)
	return openapi.ListPhotos200JSONResponse(photos), err
}

// UploadPhoto handles POST /crawls/{crawlId}/photos.
func (s *Server) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	photo, err := s.Photos.Upload(ctx, getUserID(ctx), request.CrawlID, request.Params.IdempotencyKey, request.Body)
	return openapi.UploadPhoto201JSONResponse(photo), err
}

// DeletePhoto handles DELETE /photos/{photoId}.
func (s *Server) DeletePhoto(ctx context.Context, request openapi.DeletePhotoRequestObject) (openapi.DeletePhotoResponseObject, error) {
	return openapi.DeletePhoto204Response{}, s.Photos.Delete(ctx, getUserID(ctx), request.PhotoID)
}

// HidePhoto handles POST /photos/{photoId}/hide.
func (s *Server) HidePhoto(ctx context.Context, request openapi.HidePhotoRequestObject) (openapi.HidePhotoResponseObject, error) {
	return openapi.HidePhoto204Response{}, s.Photos.Hide(ctx, getUserID(ctx), request.PhotoID)
}

// UploadAvatar handles PUT /me/avatar.
func (s *Server) UploadAvatar(ctx context.Context, request openapi.UploadAvatarRequestObject) (openapi.UploadAvatarResponseObject, error) {
	if err := s.Photos.UploadAvatar(ctx, getUserID(ctx), request.Body); err != nil {
		return nil, err
	}
	me, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return openapi.UploadAvatar200JSONResponse(me), err
}

// DeleteAvatar handles DELETE /me/avatar.
func (s *Server) DeleteAvatar(ctx context.Context, _ openapi.DeleteAvatarRequestObject) (openapi.DeleteAvatarResponseObject, error) {
	if err := s.Photos.DeleteAvatar(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	me, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return openapi.DeleteAvatar200JSONResponse(me), err
}

// ServeMedia handles GET /media/*, where the URL's signature takes the place of a session.
func (s *Server) ServeMedia(c echo.Context) error {
	// An unreadable value parses as 0, which has expired.
	expiresAt, _ := strconv.ParseInt(c.QueryParam("expires"), 10, 64)
	content, err := s.Photos.OpenObject(c.Request().Context(), c.Param("*"), expiresAt, c.QueryParam("signature"))
	if err != nil {
		return err
	}
	defer content.Close()
	c.Response().Header().Set(echo.HeaderCacheControl, "private, max-age=1800")
	return c.Stream(http.StatusOK, "image/jpeg", content)
}
