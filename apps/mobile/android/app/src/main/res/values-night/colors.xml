<resources>
    <color name="accent">#3DDBA2</color>
    <color name="background">#0B0B0D</color>
</resources>
