<resources>
    <color name="selected">#DFFFA0</color>
    <color name="window_background">#0B0E24</color>
</resources>
