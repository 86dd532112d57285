<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <!-- Debug builds keep it to reach Metro. Purchases go through the store's own app. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
