<resources>
    <string name="app_name">Filigree</string>
</resources>
