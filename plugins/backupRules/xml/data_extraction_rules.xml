<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <!-- Rendered widgets are named by widget id, so the new device would never delete them. -->
    <exclude domain="file" path="widget_images" />
  </device-transfer>
</data-extraction-rules>
