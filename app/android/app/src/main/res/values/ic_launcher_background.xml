<!-- Made by scripts/build-icons.ts. -->
<resources>
    <color name="ic_launcher_background">#303193</color>
</resources>
