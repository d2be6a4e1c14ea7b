<resources>
    <string name="app_name">Weftbook</string>
</resources>
