<resources>
    <string name="app_name">Niner</string>
</resources>
