<resources>
    <color name="background">#0F1714</color>
    <color name="primary">#7FD6AE</color>
</resources>
