package servertest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
)

// NewJPEG returns a JPEG whose left half is white and whose right half is black.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(picture, image.Rect(0, 0, width/2, height), image.NewUniform(color.White), image.Point{}, draw.Src)
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, picture, nil))
	return buffer.Bytes()
}

// SendFile sends file and fields as multipart/form-data.
func (c Client) SendFile(method, path string, file []byte, fields map[string]string) Response {
	t := c.server.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Send(method, path, body.Bytes())
}

// AddPhoto uploads a small photo to the crawl's album as user.
func (c *Crawl) AddPhoto(user User) openapi.Photo {
	t := user.server.T
	t.Helper()
	return Decode[openapi.Photo](user.SendFile(http.MethodPost, c.GetPath("/photos"), NewJPEG(t, 64, 48), nil))
}

// ListPhotos returns the first page of the album as user sees it.
func (c *Crawl) ListPhotos(user User) []openapi.Photo {
	user.server.T.Helper()
	return Decode[openapi.PhotoList](user.Get(c.GetPath("/photos"))).Items
}

// CountStoredObjects returns the number of objects in the store.
func (s *Server) CountStoredObjects() int {
	s.T.Helper()
	paths, err := fs.Glob(os.DirFS(s.Store.Directory), "*/*")
	require.NoError(s.T, err)
	return len(paths)
}
