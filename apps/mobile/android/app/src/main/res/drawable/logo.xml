<!-- The 64-unit logo, centred in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.875" android:scaleY="0.875" android:translateX="26" android:translateY="26">
        <path android:fillColor="@color/logo_green" android:fillAlpha="0.2" android:pathData="M23,11a9,9 0,1 0,18 0a9,9 0,1 0,-18 0z" />

        <!-- The clip cuts the ring centres out of the paths, so they stay hollow in a themed icon. -->
        <group>
            <clip-path android:pathData="M0,0h64v29.5h-64zM0,36.5h64v27.5h-64z" />
            <path android:strokeColor="@color/logo_blue" android:strokeWidth="2.8" android:pathData="M32,12C32,24 14,22 14,33S32,43 32,56" />
            <path android:strokeColor="@color/logo_yellow" android:strokeWidth="2.8" android:pathData="M32,12C32,24 50,22 50,33S32,43 32,56" />
            <path android:strokeColor="@color/logo_green" android:strokeWidth="2.8" android:pathData="M32,12V56" />
        </group>

        <path android:strokeColor="@color/logo_blue" android:strokeWidth="2.6" android:pathData="M9.8,33a4.2,4.2 0,1 0,8.4 0a4.2,4.2 0,1 0,-8.4 0z" />
        <path android:strokeColor="@color/logo_green" android:strokeWidth="2.6" android:pathData="M27.8,33a4.2,4.2 0,1 0,8.4 0a4.2,4.2 0,1 0,-8.4 0z" />
        <path android:strokeColor="@color/logo_yellow" android:strokeWidth="2.6" android:pathData="M45.8,33a4.2,4.2 0,1 0,8.4 0a4.2,4.2 0,1 0,-8.4 0z" />
        <path android:fillColor="@color/logo_green" android:pathData="M26.8,11a5.2,5.2 0,1 0,10.4 0a5.2,5.2 0,1 0,-10.4 0z" />
        <path android:fillColor="@color/logo_green" android:pathData="M28.4,57a3.6,3.6 0,1 0,7.2 0a3.6,3.6 0,1 0,-7.2 0z" />
    </group>
</vector>
