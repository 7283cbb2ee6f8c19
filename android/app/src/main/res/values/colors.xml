<resources>
    <color name="accent">#F7C645</color>
    <color name="launcher_background">#0D0D0D</color>
    <color name="surface">#FFFFFF</color>
</resources>
