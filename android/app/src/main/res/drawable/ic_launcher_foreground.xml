<!-- src/assets/images/logo.svg without its background, in the central 72 dp of the icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:pathData="M24,9.5 L38.5,18 v3.2 h-29 V18 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M22.6,20 h2.8 a1,1 0 0 1 1,1 v16 a1,1 0 0 1 -1,1 h-2.8 a1,1 0 0 1 -1,-1 v-16 a1,1 0 0 1 1,-1 z" />
        <path android:fillColor="#A4BCFD" android:pathData="M13.5,24.2 h2.4 a1,1 0 0 1 1,1 v11.8 a1,1 0 0 1 -1,1 h-2.4 a1,1 0 0 1 -1,-1 v-11.8 a1,1 0 0 1 1,-1 z" />
        <path android:fillColor="#A4BCFD" android:pathData="M32.1,24.2 h2.4 a1,1 0 0 1 1,1 v11.8 a1,1 0 0 1 -1,1 h-2.4 a1,1 0 0 1 -1,-1 v-11.8 a1,1 0 0 1 1,-1 z" />
    </group>
</vector>
