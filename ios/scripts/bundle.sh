#!/bin/bash
# Bundles the app. For a team that has set Sentry up, also uploads source maps and symbols.
set -e

# Hermes does not need it, but its bytecode comes out smaller.
if [[ $CONFIGURATION != *Debug* ]]; then
  export EXTRA_PACKAGER_ARGS="--minify true $EXTRA_PACKAGER_ARGS"
fi

if [ -f sentry.properties ]; then
  sentry=../node_modules/@sentry/react-native/scripts
  /bin/bash "$sentry/sentry-xcode.sh"
  /bin/bash "$sentry/sentry-xcode-debug-files.sh"
else
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
fi
