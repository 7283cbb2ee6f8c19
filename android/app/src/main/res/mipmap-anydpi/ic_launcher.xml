<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launcher_background" />
    <foreground>
        <inset android:drawable="@drawable/seal" android:inset="25%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/seal_outline" android:inset="25%" />
    </monochrome>
</adaptive-icon>
