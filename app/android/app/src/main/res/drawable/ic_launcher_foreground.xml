<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.64" android:scaleY="0.64">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M36,21h36l5,15H31zM31,39h46l4,44a4,4 0,0 1,-4 4H31a4,4 0,0 1,-4 -4z" />
        <path
            android:pathData="M43,50v3a11,11 0,0 0,22 0v-3"
            android:strokeColor="#0B57D0"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
