<resources>
    <string name="app_name">Handball Stats</string>
</resources>
