<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6,5 H18 Q20,5 20,7 V18 Q20,20 18,20 H6 Q4,20 4,18 V7 Q4,5 6,5 Z M4,10 H20 M8,3 V5 M16,3 V5"
        android:strokeColor="@color/link"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
