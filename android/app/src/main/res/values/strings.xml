<resources>
    <string name="app_name">InfraMonitor</string>
</resources>
