<resources>
    <color name="accent">#A5B4FC</color>
    <color name="page">#0F172A</color>
</resources>
