<resources>
    <string name="app_name">Scripture Study</string>
    <string name="daily_channel">Reminders and nudges</string>
</resources>
