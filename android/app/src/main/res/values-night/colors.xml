<resources>
    <color name="paper">#181511</color>
    <color name="accent">#9CCBB8</color>
    <color name="flame">#FF9A4D</color>
    <bool name="light_bars">false</bool>
</resources>
