// Package faulttest runs the production binary against real PostgreSQL, Redis, S3 and SMTP servers on loopback, and
// stops each of them. Its tests need the services build tag:
//
//	go test -tags services ./faulttest
package faulttest
