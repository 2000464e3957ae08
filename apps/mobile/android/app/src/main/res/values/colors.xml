<!-- These equal the tokens in packages/design, for the views that Android draws itself. -->
<resources>
    <color name="accent">#047553</color>
    <color name="background">#FAFAFB</color>
    <color name="icon_background">#0B0B0D</color>
    <color name="logo_blue">#6CB8FF</color>
    <color name="logo_green">#3DDBA2</color>
    <color name="logo_yellow">#F4C458</color>
</resources>
