<resources>
    <string name="app_name">Branchlight</string>
</resources>
