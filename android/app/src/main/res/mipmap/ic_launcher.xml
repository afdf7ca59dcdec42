<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="48dp" android:height="48dp" android:gravity="fill">
        <shape android:shape="oval">
            <solid android:color="@color/brand" />
        </shape>
    </item>
    <item android:drawable="@drawable/mark" android:left="6dp" android:top="6dp" android:right="6dp" android:bottom="6dp" />
</layer-list>
