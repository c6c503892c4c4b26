<resources>
    <color name="accent">#5BDBC0</color>
    <color name="page">#141817</color>
    <bool name="page_is_light">false</bool>
</resources>
