<resources>
    <string name="app_name">Siegelpost</string>
</resources>
