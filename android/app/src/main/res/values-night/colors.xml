<resources>
    <!-- The accent colors dialog button text, so it is the theme's link color and not primary. -->
    <color name="app_accent">#A4BCFD</color>
    <color name="app_background">#0C111D</color>
    <color name="app_surface">#161B26</color>
</resources>
