<resources>
    <string name="app_name">Goldrung</string>
</resources>
