<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scaled to stay inside the central 66 dp circle, which no launcher crops. -->
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="31.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M7,3H17A5,5 0 0 1 22,8V13A5,5 0 0 1 17,18H8L3.6,21.3A1,1 0 0 1 2,20.5V8A5,5 0 0 1 7,3ZM13,6V8.6C9,8.9 6.8,11.2 6.2,14.9C7.8,12.8 9.9,11.9 13,11.9V14.6L18,10.3Z" />
    </group>
</vector>
