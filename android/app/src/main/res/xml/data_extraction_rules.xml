<!--
    The app's storage holds a session, an installation id, and cached phone numbers and addresses. From Android 12,
    allowBackup="false" no longer stops a device-to-device transfer.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
