<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- react-native-blob-util asks for it. Without it, no code in the APK can reach a network. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
