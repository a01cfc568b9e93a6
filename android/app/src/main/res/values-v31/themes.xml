<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- The system splash screen, drawn to match launch_screen. -->
    <style name="Theme.Morrow" parent="Base.Theme.Morrow">
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>
</resources>
