<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1873CC" android:endColor="#0E4C92" />
</shape>
