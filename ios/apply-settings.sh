#!/bin/sh
# An Xcode build phase: checks the settings in app.json and writes what follows
# from them into the built Info.plist.
set -e

edit_plist() {
  /usr/libexec/PlistBuddy -c "$1" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

if [ "$CONFIGURATION" != Debug ]; then
  edit_plist "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false"
elif [ "$DEBUG_ENTRY" != index ]; then
  # Only index.js reads the settings.
  exit 0
fi

cd "$SRCROOT/.."
scheme=$("$NODE_BINARY" src/services/device/settingsCommand.js ios app.json)
edit_plist "Set :CFBundleURLTypes:0:CFBundleURLSchemes:0 $scheme"
