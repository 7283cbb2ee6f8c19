<resources>
    <string name="app_name" translatable="false">Siegelpost</string>
    <string name="attach_file">Attach in Siegelpost</string>
    <string name="share_failed">The files could not be received. Free up some storage and try again.</string>
    <string name="share_no_file">Siegelpost can only receive files.</string>
</resources>
