<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.53" android:scaleY="0.53" android:translateX="28.56" android:translateY="26">
        <path android:fillColor="#FF9A4D" android:pathData="M49,6 C50,17 61,22 61,34 C61,42 55.5,47 48,47 C40.5,47 35,42 35,34.5 C35,29.5 37.5,26 40,23 C40.5,26 42,28 44,28.5 C42.5,20 44,12 49,6 Z" />
        <path android:fillColor="#F7F1E5" android:pathData="M46,61 C38,54 27,52 15,53 Q13,53.2 13,55 V76 Q13,78 15,77.9 C27,77 38,78.5 46,84 Z M50,61 C58,54 69,52 81,53 Q83,53.2 83,55 V76 Q83,78 81,77.9 C69,77 58,78.5 50,84 Z M6,60 Q6,58 9,58 V78 Q9,82 14,81.8 C28,81 39,82.5 48,89 C57,82.5 68,81 82,81.8 Q87,82 87,78 V58 Q90,58 90,60 V82 Q90,85.5 86,85.3 C73,84.6 63,85.5 55,89 Q53,92 48,92 Q43,92 41,89 C33,85.5 23,84.6 10,85.3 Q6,85.5 6,82 Z" />
    </group>
</vector>
