<resources>
    <color name="brand">#1A2151</color>
    <color name="selected">#1A2151</color>
    <color name="window_background">#F8F9FC</color>
</resources>
