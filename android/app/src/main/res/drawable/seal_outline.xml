<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#000000"
        android:fillType="evenOdd"
        android:pathData="M58.71,6.21 A9.5,9.5 0 0 1 74.81,12.88 A9.5,9.5 0 0 1 87.12,25.19 A9.5,9.5 0 0 1 93.79,41.29 A9.5,9.5 0 0 1 93.79,58.71 A9.5,9.5 0 0 1 87.12,74.81 A9.5,9.5 0 0 1 74.81,87.12 A9.5,9.5 0 0 1 58.71,93.79 A9.5,9.5 0 0 1 41.29,93.79 A9.5,9.5 0 0 1 25.19,87.12 A9.5,9.5 0 0 1 12.88,74.81 A9.5,9.5 0 0 1 6.21,58.71 A9.5,9.5 0 0 1 6.21,41.29 A9.5,9.5 0 0 1 12.88,25.19 A9.5,9.5 0 0 1 25.19,12.88 A9.5,9.5 0 0 1 41.29,6.21 A9.5,9.5 0 0 1 58.71,6.21 Z M16,50 a34,34 0 1 0 68,0 a34,34 0 1 0 -68,0 Z" />
    <path
        android:pathData="M34.5,36 h31 a4.5,4.5 0 0 1 4.5,4.5 v19 a4.5,4.5 0 0 1 -4.5,4.5 h-31 a4.5,4.5 0 0 1 -4.5,-4.5 v-19 a4.5,4.5 0 0 1 4.5,-4.5 Z M32,39 l18,14 l18,-14"
        android:strokeColor="#000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.6" />
</vector>
