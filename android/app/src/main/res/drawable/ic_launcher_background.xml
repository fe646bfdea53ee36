<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M0 0H108V108H0Z"
        android:fillColor="#0D1117" />
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.84"
        android:scaleY="0.84">
        <path
            android:pathData="M25 45A29 29 0 1 0 83 45A29 29 0 1 0 25 45M14 45A40 40 0 1 0 94 45A40 40 0 1 0 14 45M3 45A51 51 0 1 0 105 45A51 51 0 1 0 3 45"
            android:strokeColor="#17382F"
            android:strokeWidth="0.8" />
    </group>
</vector>
