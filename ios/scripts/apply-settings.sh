#!/bin/bash
# Stops a build whose settings are wrong, and registers Google sign-in's URL scheme.
set -e

cd "$PROJECT_DIR/.."
scheme=$("$NODE_BINARY" --import tsx scripts/checkSettings.ts --print-google-scheme)
/usr/libexec/PlistBuddy -c "Set :CFBundleURLTypes:1:CFBundleURLSchemes:0 $scheme" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
