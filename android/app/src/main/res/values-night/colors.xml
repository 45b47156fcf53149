<!-- The dark palette of src/theme/palettes.ts. -->
<resources>
    <color name="backdropStart">#1C1C1E</color>
    <color name="backdropEnd">#114D5B</color>
    <color name="primary">#8CC4FF</color>
    <color name="text">#F5F7F8</color>
    <color name="tintedCard">#23363F</color>
</resources>
