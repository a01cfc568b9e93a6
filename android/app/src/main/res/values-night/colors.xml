<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/theme. -->
<resources>
    <color name="accent">#A79FFF</color>
    <color name="launch_background">#08091A</color>
</resources>
