<resources>
    <string name="app_name">Gleanway</string>
</resources>
