<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.45" android:scaleY="1.45">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32.5,26.5L32.5,30.5L43.5,30.5L43.5,26.5A5.5,5.5 0 0 0 32.5,26.5Z M32.5,45.5L32.5,62.5L43.5,62.5L43.5,45.5Z M32.5,77.5L32.5,81.5A5.5,5.5 0 0 0 43.5,81.5L43.5,77.5Z M48.5,26.5L48.5,46.5L59.5,46.5L59.5,26.5A5.5,5.5 0 0 0 48.5,26.5Z M48.5,61.5L48.5,81.5A5.5,5.5 0 0 0 59.5,81.5L59.5,61.5Z M64.5,26.5L64.5,30.5L75.5,30.5L75.5,26.5A5.5,5.5 0 0 0 64.5,26.5Z M64.5,45.5L64.5,62.5L75.5,62.5L75.5,45.5Z M64.5,77.5L64.5,81.5A5.5,5.5 0 0 0 75.5,81.5L75.5,77.5Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26.5,32.5L46.5,32.5L46.5,43.5L26.5,43.5A5.5,5.5 0 0 1 26.5,32.5Z M61.5,32.5L81.5,32.5A5.5,5.5 0 0 1 81.5,43.5L61.5,43.5Z M26.5,48.5L30.5,48.5L30.5,59.5L26.5,59.5A5.5,5.5 0 0 1 26.5,48.5Z M45.5,48.5L62.5,48.5L62.5,59.5L45.5,59.5Z M77.5,48.5L81.5,48.5A5.5,5.5 0 0 1 81.5,59.5L77.5,59.5Z M26.5,64.5L46.5,64.5L46.5,75.5L26.5,75.5A5.5,5.5 0 0 1 26.5,64.5Z M61.5,64.5L81.5,64.5A5.5,5.5 0 0 1 81.5,75.5L61.5,75.5Z" />
    </group>
</vector>
