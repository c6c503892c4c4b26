<resources>
    <string name="app_name" translatable="false">Recado</string>
</resources>
