<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- React Native adds this build type. It loads from Metro, but does not inherit src/debug/. -->
    <uses-permission android:name="android.permission.INTERNET" />

    <application android:usesCleartextTraffic="true" />
</manifest>
