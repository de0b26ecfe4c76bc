<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Baton</string>
    <string name="widget_name">Up next</string>
    <string name="widget_description">Your next three bookings.</string>
    <string name="widget_signed_out">Sign in to Baton to see your next bookings.</string>
</resources>
