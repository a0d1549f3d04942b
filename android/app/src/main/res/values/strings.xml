<resources>
    <string name="app_name">ScriptureStudy</string>
</resources>
