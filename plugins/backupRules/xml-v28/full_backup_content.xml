<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. A cloud backup lacks the required flag, so it includes nothing. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="sharedpref" path="." requireFlags="deviceToDeviceTransfer" />
  <exclude domain="file" path="./widget_images" />
</full-backup-content>
