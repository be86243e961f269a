<resources>
    <string name="app_name">Shinzumi</string>
</resources>
