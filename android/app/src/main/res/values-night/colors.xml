<resources>
    <color name="accent">#FFCC00</color>
    <color name="background">#000000</color>
</resources>
