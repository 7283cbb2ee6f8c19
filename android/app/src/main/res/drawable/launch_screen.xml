<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@drawable/seal"
        android:gravity="center" />
</layer-list>
