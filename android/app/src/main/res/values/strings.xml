<resources>
    <string name="app_name">HandballStats</string>
</resources>
