#!/bin/bash
# Xcode build phase: embeds Firebase's optional configuration file and uploads debug symbols.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
embedded_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ "$CONFIGURATION" == "Release" && -f "$source_path" ]]; then
  cp "$source_path" "$embedded_path"
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$source_path"
else
  rm -f "$embedded_path"
  echo "note: Crashlytics is disabled: it requires a release build and $source_path"
fi
