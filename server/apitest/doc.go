// Package apitest holds the tests that cover every operation of openapi.yaml: access by role, malformed input and
// the removal of a deleted account's data.
package apitest
