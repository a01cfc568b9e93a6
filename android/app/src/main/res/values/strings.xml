<resources>
    <string name="app_name">Morrow</string>
</resources>
