<resources>
  <string name="app_name">Lamplike</string>
</resources>