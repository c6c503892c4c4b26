<resources>
    <color name="brand">#006B5B</color>
    <color name="accent">@color/brand</color>
    <color name="page">#F1F4F3</color>
    <bool name="page_is_light">true</bool>
</resources>
