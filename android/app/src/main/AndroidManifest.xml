<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Saving to the photo library needs this up to Android 9. react-native-fs declares it without a limit. -->
    <uses-permission
        android:name="android.permission.WRITE_EXTERNAL_STORAGE"
        android:maxSdkVersion="28"
        tools:node="replace" />
    <!-- The manifest merger infers this from the permission above, and would add it without a limit. -->
    <uses-permission
        android:name="android.permission.READ_EXTERNAL_STORAGE"
        android:maxSdkVersion="28" />

    <!-- WallpaperManager.getCropAndSetWallpaperIntent resolves both intents as this app. -->
    <queries>
        <intent>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.HOME" />
        </intent>
        <intent>
            <action android:name="android.service.wallpaper.CROP_AND_SET_WALLPAPER" />
            <data android:mimeType="image/*" />
        </intent>
    </queries>

    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:theme="@style/AppTheme">

        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>

            <!-- Most providers hide the extension, and report a generic type for one that they do not know. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <action android:name="android.intent.action.SEND" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:mimeType="application/vnd.filigree.loci+zip" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/zip" />
                <data android:mimeType="application/x-zip-compressed" />
                <data android:mimeType="application/xml" />
                <data android:mimeType="text/xml" />
            </intent-filter>

            <!-- Any other type, by extension. pathPattern fails on a path with a second dot; pathSuffix needs Android 12. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="content" />
                <data android:host="*" />
                <data android:mimeType="*/*" />
                <data android:pathPattern=".*\\.loci" android:pathSuffix=".loci" />
                <data android:pathPattern=".*\\.flame" android:pathSuffix=".flame" />
                <data android:pathPattern=".*\\.flam3" android:pathSuffix=".flam3" />
                <data android:pathPattern=".*\\.ugr" android:pathSuffix=".ugr" />
                <data android:pathPattern=".*\\.gradient" android:pathSuffix=".gradient" />
                <data android:pathPattern=".*\\.ggr" android:pathSuffix=".ggr" />
                <data android:pathPattern=".*\\.map" android:pathSuffix=".map" />
            </intent-filter>
        </activity>

        <provider
            android:name=".wallpaper.WallpaperFileProvider"
            android:authorities="${applicationId}.wallpaper"
            android:exported="false"
            android:grantUriPermissions="true">
            <meta-data
                android:name="android.support.FILE_PROVIDER_PATHS"
                android:resource="@xml/wallpaper_paths" />
        </provider>
    </application>
</manifest>
