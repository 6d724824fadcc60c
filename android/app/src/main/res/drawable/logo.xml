<!-- assets/svg/logo.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/brand"
        android:pathData="M24,0 H72 A24,24 0 0 1 96,24 V72 A24,24 0 0 1 72,96 H24 A24,24 0 0 1 0,72 V24 A24,24 0 0 1 24,0 z" />
    <path
        android:fillColor="#FBF8F1"
        android:pathData="M48,15 c-14.4,0 -25,10.9 -25,24.7 C23,56 40,72.5 45.8,79.5 a2.9,2.9 0 0 0 4.4,0 C56,72.5 73,56 73,39.7 C73,25.9 62.4,15 48,15 z" />
    <path
        android:pathData="M48,62 V42"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:fillColor="#2F9E6B"
        android:pathData="M48,44 c0,-10 6,-16 15,-16 c0,10 -5.5,16 -15,16 z" />
    <path
        android:fillColor="#F5A83C"
        android:pathData="M48,52 c0,-9 -5.5,-14 -14,-14 c0,9 5,14 14,14 z" />
</vector>
