<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="24" android:viewportHeight="24">
  <group android:pivotX="12" android:pivotY="12" android:scaleX="0.48" android:scaleY="0.48">
    <path android:pathData="M12.2 8.6c0.2 2 3 3.3 3 5.9a3.2 3.2 0 0 1 -6.4 0c0 -1.1 0.4 -2 1.1 -2.7c0.2 0.6 0.4 0.9 0.8 1.1c-0.2 -1.7 0.3 -3.2 1.5 -4.3Z" android:fillColor="#ffffff" android:strokeColor="#ffffff" android:strokeWidth="1" />
    <path android:pathData="M8.5 6.75h7c2.5 1.5 3.75 3.8 3.75 6.5S18 18 16 19.25H8c-2 -1.25 -3.25 -3.3 -3.25 -6S6 8.25 8.5 6.75ZM12.2 8.6c0.2 2 3 3.3 3 5.9a3.2 3.2 0 0 1 -6.4 0c0 -1.1 0.4 -2 1.1 -2.7c0.2 0.6 0.4 0.9 0.8 1.1c-0.2 -1.7 0.3 -3.2 1.5 -4.3Z" android:fillColor="#f59e0b" android:fillType="evenOdd" />
    <path android:pathData="M8.5 6.75h7c2.5 1.5 3.75 3.8 3.75 6.5S18 18 16 19.25H8c-2 -1.25 -3.25 -3.3 -3.25 -6S6 8.25 8.5 6.75ZM9 4.25h6M9.9 4.25c0 -3.7 4.2 -3.7 4.2 0M7.25 21.75h9.5" android:strokeColor="#f59e0b" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
