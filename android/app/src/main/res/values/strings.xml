<resources>
    <string name="app_name">Hidden Camera Finder</string>
    <string name="launcher_name">Camera Finder</string>
</resources>
