<resources>
  <string name="app_name">Palmistry</string>
</resources>