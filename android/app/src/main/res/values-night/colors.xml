<resources>
    <color name="accent">#4FD6EA</color>
</resources>
