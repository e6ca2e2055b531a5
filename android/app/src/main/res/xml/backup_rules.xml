<?xml version="1.0" encoding="utf-8"?>
<!-- data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <include domain="file" path="async-storage/databases/user/" />
</full-backup-content>
