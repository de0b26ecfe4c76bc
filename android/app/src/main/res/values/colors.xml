<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#2563EB</color>
    <color name="link">#2563EB</color>
    <color name="page">#F3F4F6</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#111827</color>
    <color name="text_secondary">#5B6472</color>
    <color name="scheduled_text">#1D4ED8</color>
    <color name="scheduled_background">#EFF6FF</color>
</resources>
