<resources>
    <color name="paper">#F7F1E5</color>
    <color name="accent">#2F5D50</color>
    <color name="flame">#D9541E</color>
    <color name="icon_background">#2F5D50</color>
    <bool name="light_bars">true</bool>
</resources>
