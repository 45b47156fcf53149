<!-- The light palette of src/theme/palettes.ts. -->
<resources>
    <color name="backdropStart">#FFFFFF</color>
    <color name="backdropEnd">#B1F0F7</color>
    <color name="primary">#133E87</color>
    <color name="text">#1C1C1E</color>
    <color name="tintedCard">#EAF8FF</color>
</resources>
