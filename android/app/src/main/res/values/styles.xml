<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>
</resources>
