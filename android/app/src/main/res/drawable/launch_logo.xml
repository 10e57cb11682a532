<!-- src/assets/images/logo.svg at 96 dp, on the 288 dp canvas of an Android 12 splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="#3538CD" android:pathData="M12,0 h24 a12,12 0 0 1 12,12 v24 a12,12 0 0 1 -12,12 h-24 a12,12 0 0 1 -12,-12 v-24 a12,12 0 0 1 12,-12 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M24,9.5 L38.5,18 v3.2 h-29 V18 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M22.6,20 h2.8 a1,1 0 0 1 1,1 v16 a1,1 0 0 1 -1,1 h-2.8 a1,1 0 0 1 -1,-1 v-16 a1,1 0 0 1 1,-1 z" />
        <path android:fillColor="#A4BCFD" android:pathData="M13.5,24.2 h2.4 a1,1 0 0 1 1,1 v11.8 a1,1 0 0 1 -1,1 h-2.4 a1,1 0 0 1 -1,-1 v-11.8 a1,1 0 0 1 1,-1 z" />
        <path android:fillColor="#A4BCFD" android:pathData="M32.1,24.2 h2.4 a1,1 0 0 1 1,1 v11.8 a1,1 0 0 1 -1,1 h-2.4 a1,1 0 0 1 -1,-1 v-11.8 a1,1 0 0 1 1,-1 z" />
    </group>
</vector>
