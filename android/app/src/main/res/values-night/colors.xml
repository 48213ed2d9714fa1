<resources>
    <color name="background">#000000</color>
    <color name="accent">#FF5B5B</color>
</resources>
