<resources>
    <string name="app_name">Sikka</string>
</resources>
