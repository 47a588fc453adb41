<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- The top bar and the tab bar are black in both themes, so the window is too. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="q">false</item>
        <item name="android:navigationBarColor">@android:color/black</item>
        <item name="android:statusBarColor">@android:color/black</item>
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="s">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="s">@android:color/black</item>
        <item name="colorAccent">@color/accent</item>
    </style>

</resources>
