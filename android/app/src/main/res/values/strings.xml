<resources>
    <string name="app_name">Aim36</string>
</resources>
