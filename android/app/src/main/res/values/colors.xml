<resources>
    <color name="background">#F5F5F5</color>
    <color name="accent">#B8161D</color>
</resources>
