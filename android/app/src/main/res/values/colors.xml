<resources>
    <color name="ground">#303030</color>
</resources>
