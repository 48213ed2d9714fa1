<!-- Android 12 and later draw this on a 288 dp canvas, which makes the mark 96 dp wide. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_mark"
    android:inset="33.3%" />
