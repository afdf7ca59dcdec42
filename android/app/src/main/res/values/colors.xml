<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="page">#F8FAFC</color>
</resources>
