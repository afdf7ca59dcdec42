<resources>
    <string name="app_name">سكة</string>
    <string name="notification_channel">الرسائل والتنبيهات</string>
</resources>
