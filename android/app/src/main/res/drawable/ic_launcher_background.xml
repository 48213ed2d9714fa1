<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:endColor="#050506"
        android:gradientRadius="46%"
        android:startColor="#7D0808"
        android:type="radial" />
</shape>
