<resources>
    <color name="primary">#FFCC00</color>
    <color name="accent">#7A6000</color>
    <color name="background">#FFFFFF</color>
</resources>
