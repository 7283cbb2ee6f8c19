<resources>
    <color name="surface">#0D0D0D</color>
</resources>
