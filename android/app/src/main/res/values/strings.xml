<resources>
    <string name="app_name" translatable="false">Tradehall</string>
</resources>
