package photo

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net"
	"time"
	"unicode/utf8"

	"hopline/internal/apperror"
	"hopline/internal/textnorm"
)

const (
	maxFileBytes     = 10 << 20
	maxFieldBytes    = 4 << 10
	maxCaptionLength = 200
)

var (
	errFileTooLarge   = apperror.TooLarge("too_large", "That photo is over 10 MB.")
	errCaptionTooLong = apperror.Invalid("caption_too_long", fmt.Sprintf("A caption can have up to %d characters.", maxCaptionLength))
)

type uploadForm struct {
	file       []byte
	caption    *string
	occurredAt *time.Time
}

// readForm reads the fields file, caption and occurredAt, and ignores any other.
func readForm(reader *multipart.Reader) (uploadForm, error) {
	var form uploadForm
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated body.
			break
		}
		if err != nil {
			return form, describeReadError(err)
		}
		if err := form.readPart(part); err != nil {
			return form, err
		}
	}
	if len(form.file) == 0 {
		return form, apperror.Invalid("missing_file", "The upload has no file.")
	}
	return form, nil
}

func (f *uploadForm) readPart(part *multipart.Part) error {
	maxBytes := maxFieldBytes
	if part.FormName() == "file" {
		maxBytes = maxFileBytes
	}
	content, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return describeReadError(err)
	}

	switch part.FormName() {
	case "file":
		if len(content) > maxBytes {
			return errFileTooLarge
		}
		f.file = content
	case "caption":
		caption := textnorm.CleanLines(string(content))
		if len(content) > maxBytes || utf8.RuneCountInString(caption) > maxCaptionLength {
			return errCaptionTooLong
		}
		if caption != "" {
			f.caption = &caption
		}
	case "occurredAt":
		occurredAt, err := time.Parse(time.RFC3339, string(content))
		if err != nil {
			return apperror.Invalid("invalid_request", "Check occurredAt: expected the format date-time.")
		}
		f.occurredAt = &occurredAt
	}
	return nil
}

// describeReadError passes a broken connection on as a transient error, which the app retries.
func describeReadError(err error) error {
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError {
		return err
	}
	return apperror.Invalid("invalid_upload", "The upload is incomplete or over 10 MB.")
}
