<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/theme. -->
<resources>
    <color name="accent">#5B4DFF</color>
    <color name="launch_background">#241C74</color>
</resources>
