<resources>
    <color name="page">#F8FAFC</color>
    <color name="button">#1873CC</color>
</resources>
