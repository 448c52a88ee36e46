<resources>
    <string name="app_name">Typhoon Flood Monitor</string>
</resources>
