<resources>
    <color name="brand">#0B57D0</color>
    <color name="accent">#0B57D0</color>
</resources>
