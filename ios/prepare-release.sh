#!/bin/sh
# Xcode runs this after it has written the app's Info.plist and before it signs the app.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

if [ -z "$API_HOST" ] || [ -z "$GOOGLE_MAPS_KEY" ]; then
  echo "error: A release needs API_HOST and GOOGLE_MAPS_KEY. See docs/phones.md." >&2
  exit 1
fi

# Plain HTTP on the local network is for Metro and the dev server only.
/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
