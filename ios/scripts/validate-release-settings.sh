#!/bin/sh
# Fails a release build that has no https API_BASE_URL. Without this check, react-native-config
# falls back to .env when .env.production is missing.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# The last assignment is the one that react-native-config embeds.
api_base_url=$(grep -s '^API_BASE_URL=' "$SRCROOT/../.env.production" | tail -n 1 | cut -d = -f 2- | tr -d "\"'")

case "$api_base_url" in
  https://?*) ;;
  *)
    echo "error: API_BASE_URL must be an https URL in .env.production, but is \"$api_base_url\". See docs/release.md." >&2
    exit 1
    ;;
esac
