<resources>
    <string name="app_name">Kickslot</string>
</resources>
