<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. A rule applies only when the transport has all of its flags. -->
<full-backup-content>
  <include domain="file" path="SQLite" requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
