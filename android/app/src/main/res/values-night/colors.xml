<resources>
    <color name="page">#0F172A</color>
    <color name="button">#4BA3FF</color>
</resources>
