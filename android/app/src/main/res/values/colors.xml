<resources>
    <color name="page">#050505</color>
    <color name="gold">#D6A832</color>
</resources>
