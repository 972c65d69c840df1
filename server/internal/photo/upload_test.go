package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

type fixture struct {
	*servertest.Server
	crawl     *servertest.Crawl
	alex, mia servertest.User
}

// newFixture starts a plain crawl that alex organises and mia has joined.
func newFixture(t *testing.T, options ...servertest.Option) fixture {
	t.Parallel()
	server := servertest.New(t, options...)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	return fixture{Server: server, crawl: server.StartCrawl(openapi.CrawlModePlain, alex, mia), alex: alex, mia: mia}
}

func (f fixture) uploadFile(file []byte, fields map[string]string) servertest.Response {
	return f.mia.SendFile(http.MethodPost, f.crawl.GetPath("/photos"), file, fields)
}

func (f fixture) downloadFile(url string) servertest.Response {
	return f.NewClient("").Get(strings.TrimPrefix(url, servertest.PublicURL))
}

func (f fixture) downloadImage(url string) image.Image {
	picture, err := jpeg.Decode(bytes.NewReader(f.downloadFile(url).Body))
	require.NoError(f.T, err)
	return picture
}

// addExif inserts an Exif segment with an orientation and a GPS directory that holds the text "WGS".
func addExif(file []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, 2},
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38},          // GPSInfo offset
		[]byte{0, 0, 0, 0, 0, 1},
		[]byte{0x00, 0x12, 0, 2, 0, 0, 0, 4, 'W', 'G', 'S', 0}, // GPSMapDatum
		[]byte{0, 0, 0, 0},
	)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(file[:2], header, exif, file[2:])
}

func getLuminance(picture image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y
}

func TestRotatedPhotoIsStoredUpright(t *testing.T) {
	f := newFixture(t)
	const rotateClockwise = 6

	photo := servertest.Decode[openapi.Photo](f.uploadFile(addExif(servertest.NewJPEG(t, 80, 40), rotateClockwise), nil))

	picture := f.downloadImage(photo.URL)
	require.Equal(t, image.Pt(40, 80), image.Pt(photo.Width, photo.Height))
	require.Greater(t, getLuminance(picture, 20, 10), uint8(240), "the white left half is now on top")
	require.Less(t, getLuminance(picture, 20, 70), uint8(15))
}

func TestStoredPhotoHasNoGPSData(t *testing.T) {
	f := newFixture(t)

	photo := servertest.Decode[openapi.Photo](f.uploadFile(addExif(servertest.NewJPEG(t, 80, 40), 1), nil))

	for _, url := range []string{photo.URL, photo.ThumbnailURL} {
		response := f.downloadFile(url)
		response.RequireSuccess()
		require.NotContains(t, string(response.Body), "Exif")
		require.NotContains(t, string(response.Body), "WGS")
	}
}

func TestLargePhotoIsScaledDown(t *testing.T) {
	f := newFixture(t)

	photo := servertest.Decode[openapi.Photo](f.uploadFile(servertest.NewJPEG(t, 2560, 640), nil))

	require.Equal(t, image.Pt(2048, 512), f.downloadImage(photo.URL).Bounds().Size())
	require.Equal(t, image.Pt(400, 400), f.downloadImage(photo.ThumbnailURL).Bounds().Size())
}

func TestBadFileIsRefused(t *testing.T) {
	f := newFixture(t)
	valid := servertest.NewJPEG(t, 200, 200)
	huge := slices.Clone(valid)
	frameIndex := bytes.Index(huge, []byte{0xff, 0xc0})
	copy(huge[frameIndex+5:], []byte{0xff, 0xff, 0xff, 0xff})

	cases := []struct {
		file   []byte
		status int
		code   string
	}{
		{nil, http.StatusBadRequest, "missing_file"},
		{[]byte("GIF89a"), http.StatusBadRequest, "invalid_image"},
		{valid[:len(valid)-200], http.StatusBadRequest, "invalid_image"},
		{huge, http.StatusRequestEntityTooLarge, "too_many_pixels"},
		{make([]byte, 10<<20+1), http.StatusRequestEntityTooLarge, "too_large"},
		{make([]byte, 12<<20), http.StatusRequestEntityTooLarge, "too_large"},
	}
	for _, c := range cases {
		f.uploadFile(c.file, nil).RequireError(c.status, c.code)
	}
	require.Zero(t, f.CountStoredObjects())
}

func TestCaptionLimitCountsCharacters(t *testing.T) {
	f := newFixture(t)
	file, caption := servertest.NewJPEG(t, 8, 8), strings.Repeat("乾", 200)

	photo := servertest.Decode[openapi.Photo](f.uploadFile(file, map[string]string{"caption": " " + caption + " "}))

	require.Equal(t, caption, *photo.Caption)
	f.uploadFile(file, map[string]string{"caption": caption + "杯"}).RequireError(http.StatusBadRequest, "caption_too_long")
}

func TestReplayedUploadIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	f.mia.Client = f.mia.WithIdempotencyKey("upload-1")

	first, second := f.crawl.AddPhoto(f.mia), f.crawl.AddPhoto(f.mia)

	require.Equal(t, first, second)
	require.Len(t, f.crawl.ListPhotos(f.alex), 1)
}

func TestQueuedPhotoNamesTheStopWhereItWasAdded(t *testing.T) {
	f := newFixture(t)
	f.crawl.VisitStops(f.alex, 0)
	addedAt := f.Clock.Now().Add(time.Second).Format(time.RFC3339)
	f.crawl.VisitStops(f.alex, 1)

	photo := servertest.Decode[openapi.Photo](f.uploadFile(servertest.NewJPEG(t, 8, 8), map[string]string{"occurredAt": addedAt}))

	require.Equal(t, "Kaisla", *photo.StopName)
}

func TestFinishedCrawlTakesPhotos(t *testing.T) {
	f := newFixture(t)
	f.crawl.Transition("end")
	f.Clock.Advance(30 * 24 * time.Hour)

	f.crawl.AddPhoto(f.mia)

	require.Len(t, f.crawl.ListPhotos(f.alex), 1)
}
