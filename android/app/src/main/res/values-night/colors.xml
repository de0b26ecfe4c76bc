<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#2563EB</color>
    <color name="link">#7DB0FF</color>
    <color name="page">#0B1120</color>
    <color name="card">#162032</color>
    <color name="text">#F3F4F6</color>
    <color name="text_secondary">#9CA8BA</color>
    <color name="scheduled_text">#93C5FD</color>
    <color name="scheduled_background">#172B4F</color>
</resources>
