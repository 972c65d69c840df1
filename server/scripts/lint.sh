#!/bin/sh
# Runs the pinned golangci-lint from the server directory. Arguments are package patterns.
cd "$(dirname "$0")/.." && exec go tool -modfile=tools/golangci-lint/go.mod golangci-lint run "$@"
