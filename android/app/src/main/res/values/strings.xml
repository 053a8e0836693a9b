<resources>
    <string name="app_name">Infra Monitor</string>
</resources>
