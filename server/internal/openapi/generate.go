// Package openapi holds the types and the strict Echo server generated from openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
