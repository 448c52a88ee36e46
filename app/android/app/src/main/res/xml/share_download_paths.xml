<?xml version="1.0" encoding="utf-8"?>
<!--
  Takes the place of react-native-share's file of this name. react-native-view-shot writes a
  capture to whichever cache has more room, and the library's own list lacks the external one.
-->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external-cache" path="." />
</paths>
