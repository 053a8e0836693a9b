<resources>
    <color name="icon_ground">#00796B</color>
    <color name="ground">#FAFAFA</color>
</resources>
