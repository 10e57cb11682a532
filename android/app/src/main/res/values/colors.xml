<resources>
    <color name="app_accent">#3538CD</color>
    <color name="app_background">#F4F5F7</color>
    <color name="app_surface">#FFFFFF</color>
    <color name="ic_launcher_background">#3538CD</color>
</resources>
