<resources>
    <color name="accent">#0369A1</color>
    <color name="background">#F4F7F9</color>
    <color name="launch_background">#101418</color>
</resources>
