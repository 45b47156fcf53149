<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Weighstone" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@drawable/backdrop</item>
        <!-- The app draws its own fields, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Some phones would invert the light and pink themes in dark mode. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="Theme.Weighstone.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <!-- From Android 12 the system's splash comes first, and it takes one flat colour. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/tintedCard</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    </style>
</resources>
