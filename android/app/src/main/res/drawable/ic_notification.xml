<!-- The status bar draws only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M48,15 c-14.4,0 -25,10.9 -25,24.7 C23,56 40,72.5 45.8,79.5 a2.9,2.9 0 0 0 4.4,0 C56,72.5 73,56 73,39.7 C73,25.9 62.4,15 48,15 z M48,44 c0,-10 6,-16 15,-16 c0,10 -5.5,16 -15,16 z M48,52 c0,-9 -5.5,-14 -14,-14 c0,9 5,14 14,14 z M46.2,52 h3.6 v10 h-3.6 z" />
    </group>
</vector>
