// Package objectstore keeps JPEG files in S3-compatible storage.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"hopline/internal/config"
)

// Store holds objects by key.
type Store interface {
	Put(ctx context.Context, key string, content []byte) error
	// Get returns an error that matches fs.ErrNotExist when key is missing.
	Get(ctx context.Context, key string) (io.ReadCloser, error)
	// Delete succeeds when key is missing.
	Delete(ctx context.Context, key string) error
}

// S3Store is the Store on one private S3 bucket.
type S3Store struct {
	client *s3.Client
	bucket *string
}

// NewS3Store builds the client. It does not connect.
func NewS3Store(settings config.S3) *S3Store {
	options := s3.Options{
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		RetryMaxAttempts: 2,
		// Several S3-compatible servers reject the default CRC32 checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
		options.UsePathStyle = true
	}
	return &S3Store{client: s3.New(options), bucket: &settings.Bucket}
}

// Put stores content under key.
func (s *S3Store) Put(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: &key, Body: bytes.NewReader(content), ContentType: new("image/jpeg"),
	})
	return err
}

// Get opens the object under key.
func (s *S3Store) Get(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fs.ErrNotExist
	}
	if err != nil {
		return nil, err
	}
	return object.Body, nil
}

// Delete removes the object under key.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return err
}
