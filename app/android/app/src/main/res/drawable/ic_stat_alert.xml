<!-- Made by scripts/build-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.55" android:scaleY="1.55">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M70 23C49 21 34 35 34 53c0 11 7 19 17 21-2 5-7 9-13 11 21 2 36-12 36-30 0-11-7-19-17-21 2-5 7-9 13-11ZM54 46a8 8 0 1 1 0 16 8 8 0 0 1 0-16Z" />
    </group>
</vector>
