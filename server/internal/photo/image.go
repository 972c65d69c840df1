package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"hopline/internal/apperror"
)

const (
	maxPixelCount = 25_000_000
	photoSizePx   = 2048
	// thumbnailSizePx is the side of the square thumbnails and avatars.
	thumbnailSizePx = 400
	jpegQuality     = 85
)

// pixelBudget bounds the pixels that the process holds decoded at one time.
var pixelBudget = semaphore.NewWeighted(maxPixelCount)

var errInvalidImage = apperror.Invalid("invalid_image", "That file isn't a JPEG photo, or it is damaged.")

// useImage decodes a JPEG upright and calls action with it. Only pixels survive the decoding, so
// whatever action encodes has no metadata.
func useImage(ctx context.Context, content []byte, action func(image.Image) error) error {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return errInvalidImage
	}
	if pixelCount > maxPixelCount {
		return apperror.TooLarge("too_many_pixels", fmt.Sprintf(
			"That photo is %d × %d pixels. The limit is %d megapixels.", header.Width, header.Height, maxPixelCount/1_000_000))
	}

	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return err
	}
	defer pixelBudget.Release(pixelCount)
	picture, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return errInvalidImage
	}
	return action(picture)
}

func limitSize(picture image.Image) image.Image {
	if size := picture.Bounds().Size(); max(size.X, size.Y) <= photoSizePx {
		return picture
	}
	return imaging.Fit(picture, photoSizePx, photoSizePx, imaging.Linear)
}

func cropThumbnail(picture image.Image) image.Image {
	size := picture.Bounds().Size()
	side := min(size.X, size.Y)
	return imaging.Fit(imaging.CropCenter(picture, side, side), thumbnailSizePx, thumbnailSizePx, imaging.Box)
}

func encodeJPEG(picture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return buffer.Bytes(), err
}
