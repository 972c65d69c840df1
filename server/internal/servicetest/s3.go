package servicetest

import (
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/require"

	"hopline/internal/config"
	"hopline/internal/objectstore"
)

const s3Identities = `{"identities": [{
	"name": "hopline",
	"credentials": [{"accessKey": "test-access-key", "secretKey": "test-secret-key"}],
	"actions": ["Admin", "Read", "Write", "List"]
}]}`

// S3 is a running SeaweedFS with one bucket, which keeps its objects across a restart.
type S3 struct {
	*Process
	Settings config.S3
}

// StartS3 runs SeaweedFS (`weed`) on free ports.
func StartS3(t testing.TB) S3 {
	t.Helper()
	directory := t.TempDir()
	identitiesPath := filepath.Join(directory, "identities.json")
	require.NoError(t, os.WriteFile(identitiesPath, []byte(s3Identities), 0o600))
	ports := ReservePorts(t, 8)
	settings := config.S3{
		Endpoint: "http://127.0.0.1:" + ports[0], Region: "us-east-1", Bucket: "hopline",
		AccessKeyID: "test-access-key", SecretAccessKey: "test-secret-key",
	}
	process := StartProcess(t, func() bool { return isBucketWritable(settings) },
		"weed", "server", "-ip=127.0.0.1", "-dir="+directory,
		"-s3", "-s3.config="+identitiesPath, "-s3.port="+ports[0], "-s3.port.grpc="+ports[1], "-s3.port.iceberg=0",
		"-master.port="+ports[2], "-master.port.grpc="+ports[3], "-master.peers=none", "-master.volumeSizeLimitMB=64",
		"-volume.port="+ports[4], "-volume.port.grpc="+ports[5], "-volume.max=32",
		"-filer.port="+ports[6], "-filer.port.grpc="+ports[7])
	return S3{Process: process, Settings: settings}
}

func isBucketWritable(settings config.S3) bool {
	ctx, cancel := context.WithTimeout(context.Background(), 10*time.Second)
	defer cancel()
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint, Region: settings.Region, UsePathStyle: true, RetryMaxAttempts: 1,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
	})
	// After a restart the bucket exists. The write below reports any other failure.
	_, _ = client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &settings.Bucket})
	return objectstore.NewS3Store(settings).Put(ctx, "readiness-probe", make([]byte, 64<<10)) == nil
}
