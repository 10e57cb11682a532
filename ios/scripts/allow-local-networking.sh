#!/bin/sh
# Lets a Debug build reach Metro and a development server over http. It edits the built Info.plist,
# so the source file, which a release uses unchanged, has no transport security exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
