<resources>
    <!-- The same values as in src/theme. -->
    <color name="accent">#B20000</color>
    <color name="page">#F5F7FA</color>
</resources>
