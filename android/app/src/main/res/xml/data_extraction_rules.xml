<?xml version="1.0" encoding="utf-8"?>
<!-- Device transfer ignores allowBackup. The auth token is excluded because its
     Keystore key stays on the old device, so a restored copy cannot be decrypted. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="sharedpref" path="RN_ENCRYPTED_STORAGE_SHARED_PREF.xml" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="RN_ENCRYPTED_STORAGE_SHARED_PREF.xml" />
    </device-transfer>
</data-extraction-rules>
