<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path android:pathData="M6 23 24 7l18 16M16 41v-7M24 41V29M32 41V25"
            android:strokeColor="#FFFFFF" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
