#!/bin/sh
# Xcode build phase: lets a Debug build reach Metro and the development server over HTTP.
# It edits the built Info.plist, so a Release build has no App Transport Security exception.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$plist_path"
fi
