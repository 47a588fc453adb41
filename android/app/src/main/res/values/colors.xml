<resources>
    <color name="accent">#006C82</color>
</resources>
