<resources>
    <string name="app_name">Sikka</string>
    <string name="notification_channel">Messages and alerts</string>
</resources>
