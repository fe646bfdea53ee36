<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.84"
        android:scaleY="0.84">
        <path
            android:pathData="M54 45L42.74 38.5A13 13 0 0 1 65.26 38.5Z"
            android:fillColor="#00E592"
            android:fillAlpha="0.1" />
        <path
            android:pathData="M54 45L47.5 33.74A13 13 0 0 1 65.26 38.5Z"
            android:fillColor="#00E592"
            android:fillAlpha="0.11" />
        <path
            android:pathData="M54 45L54 32A13 13 0 0 1 65.26 38.5Z"
            android:fillColor="#00E592"
            android:fillAlpha="0.14" />
        <path
            android:pathData="M54 45L60.5 33.74A13 13 0 0 1 65.26 38.5Z"
            android:fillColor="#00E592"
            android:fillAlpha="0.2" />
        <path
            android:pathData="M54 45L65.26 38.5"
            android:strokeColor="#00E592"
            android:strokeWidth="1.6"
            android:strokeLineCap="round" />
        <path
            android:pathData="M48.4 38.6A2 2 0 1 0 52.4 38.6A2 2 0 1 0 48.4 38.6Z"
            android:fillColor="#FBBF24" />
        <path
            android:pathData="M38 45A16 16 0 1 0 70 45A16 16 0 1 0 38 45ZM67.11 54.18L49.33 79.57"
            android:strokeColor="#00E592"
            android:strokeWidth="7" />
        <path
            android:pathData="M53.34 73.84L50.93 77.28M57.36 68.1L54.95 71.54M61.37 62.37L58.96 65.81"
            android:strokeColor="#0D1117"
            android:strokeWidth="1.2" />
    </group>
</vector>
