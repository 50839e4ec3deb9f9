<resources>
    <string name="app_name">Click Collect</string>
</resources>
