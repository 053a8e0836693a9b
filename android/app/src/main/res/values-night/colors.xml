<resources>
    <color name="ground">#121416</color>
</resources>
