#!/bin/sh
# An Xcode build phase. A debug build may reach a dev server on the LAN over HTTP. Any other build
# keeps App Transport Security's defaults, and so needs an https:// address.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "This development build connects to the server on your computer." "$plist"
  exit 0
fi

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

# printenv sees only an exported variable, as Metro does.
case "$(printenv QUINTET_SERVER_URL)" in
  https://?*) ;;
  *)
    echo "error: A release build needs QUINTET_SERVER_URL, the server's https:// address." \
      "Export it in the environment or in ios/.xcode.env.local." >&2
    exit 1
    ;;
esac
