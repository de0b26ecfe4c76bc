<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">A continuación</string>
    <string name="widget_description">Tus próximas tres citas.</string>
    <string name="widget_signed_out">Inicia sesión en Baton para ver tus próximas citas.</string>
</resources>
