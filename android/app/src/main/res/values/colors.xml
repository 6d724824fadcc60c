<!-- These mirror src/styles/colors.ts. -->
<resources>
    <color name="background">#FBF8F1</color>
    <color name="brand">#0B5442</color>
    <color name="primary">#0B5442</color>
</resources>
