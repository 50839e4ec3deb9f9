<resources>
    <color name="accent">#8AB4F8</color>
</resources>
