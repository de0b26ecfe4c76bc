#!/bin/bash
# Xcode build phase: fails a release build that has no usable server address.
set -eu

if [[ "$CONFIGURATION" == "Release" && "${API_URL:-}" != https://* ]]; then
  echo "error: BATON_API_URL (${API_URL:-unset}) must be an https:// URL in a release build"
  exit 1
fi
