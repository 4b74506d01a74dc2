<resources>
    <string name="app_name">Quintet</string>
</resources>
