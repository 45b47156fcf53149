<resources>
    <string name="app_name">Weighstone</string>
</resources>
