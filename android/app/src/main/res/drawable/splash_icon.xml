<!-- Leaves 120 of the icon's 288 dp, the seal's size in launch_screen.xml. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/seal"
    android:inset="29.2%" />
