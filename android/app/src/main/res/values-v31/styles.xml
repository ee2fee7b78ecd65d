<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/primary</item>
  </style>
</resources>
