<resources>
    <string name="app_name">Gablewise</string>
</resources>
