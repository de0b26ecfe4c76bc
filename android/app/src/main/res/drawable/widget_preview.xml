<?xml version="1.0" encoding="utf-8"?>
<!-- The picture in the widget picker: a header and three rows drawn as bars. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="100dp"
    android:viewportWidth="320"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/card"
        android:pathData="M24,0 H296 Q320,0 320,24 V136 Q320,160 296,160 H24 Q0,160 0,136 V24 Q0,0 24,0 Z" />
    <path
        android:pathData="M21,25 H80"
        android:strokeAlpha="1"
        android:strokeColor="@color/link"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M29,58 H60 M29,94 H60 M29,130 H60"
        android:strokeAlpha="1"
        android:strokeColor="@color/scheduled_background"
        android:strokeLineCap="round"
        android:strokeWidth="26" />
    <path
        android:pathData="M31,58 H58 M31,94 H58 M31,130 H58"
        android:strokeAlpha="1"
        android:strokeColor="@color/scheduled_text"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M90,58 H190 M90,94 H170 M90,130 H180"
        android:strokeAlpha="0.7"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M255,58 H300 M262,94 H300 M275,130 H300"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/text_secondary"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
</vector>
