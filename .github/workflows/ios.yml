name: iOS

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: 1
  EXPO_PUBLIC_SERVER_URL: ${{ vars.SERVER_URL }}

jobs:
  archive:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: pod install
        working-directory: ios

      - name: Archive, unsigned
        working-directory: ios
        run: |
          xcodebuild archive -workspace Palmistry.xcworkspace -scheme Palmistry \
            -configuration Release -destination generic/platform=iOS \
            -archivePath build/Palmistry.xcarchive CODE_SIGNING_ALLOWED=NO
          tar -czf build/palmistry-ios.tar.gz -C build Palmistry.xcarchive

      - uses: actions/upload-artifact@v4
        with:
          name: palmistry-ios
          path: ios/build/palmistry-ios.tar.gz
          if-no-files-found: error
