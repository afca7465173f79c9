<?xml version="1.0" encoding="utf-8"?>
<!-- The half sun over a tilted line. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:pivotX="12" android:pivotY="14" android:rotation="4">
    <path android:fillColor="#ffffff" android:pathData="M4.5,14a7.5,7.5 0 0 1 15,0z" />
    <path
      android:pathData="M2,17h20"
      android:strokeColor="#ffffff"
      android:strokeLineCap="round"
      android:strokeWidth="2" />
  </group>
</vector>
