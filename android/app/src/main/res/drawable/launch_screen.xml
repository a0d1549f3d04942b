<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/paper" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>
