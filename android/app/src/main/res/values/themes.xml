<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Base.Theme.Morrow" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Shows until React draws its first screen. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <!-- Colors the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <!-- The app draws its own field borders. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Morrow" parent="Base.Theme.Morrow" />
</resources>
