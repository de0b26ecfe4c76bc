<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">A seguir</string>
    <string name="widget_description">Seus próximos três agendamentos.</string>
    <string name="widget_signed_out">Entre no Baton para ver seus próximos agendamentos.</string>
</resources>
