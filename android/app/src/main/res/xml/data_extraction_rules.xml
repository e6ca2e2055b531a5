<?xml version="1.0" encoding="utf-8"?>
<!-- Only what is named is copied, so sign-in tokens, the keychain and cached prices stay behind. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage/databases/user/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage/databases/user/" />
    </device-transfer>
</data-extraction-rules>
