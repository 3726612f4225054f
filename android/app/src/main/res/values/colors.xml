<resources>
    <!-- These equal the colors in lib/theme.js. -->
    <color name="app_background">#090C0E</color>
    <color name="app_accent">#70C1B3</color>
</resources>
