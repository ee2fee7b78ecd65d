<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="primary">#1976d2</color>
</resources>
