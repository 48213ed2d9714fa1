<!-- The ball with its letter. Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,1 a11,11 0 1,0 0,22 a11,11 0 1,0 0,-22 z M12,5.5 a6.5,6.5 0 1,0 0,13 a6.5,6.5 0 1,0 0,-13 z" />
    <path
        android:pathData="M14.4,9.9 a3,3 0 1,0 0,4.2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.9" />
</vector>
