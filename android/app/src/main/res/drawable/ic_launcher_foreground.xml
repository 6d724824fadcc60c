<!-- The launcher shows the central two thirds, which is the 96-unit box of the logo. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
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
    </group>
</vector>
