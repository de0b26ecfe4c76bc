{% extends "backoffice/model_form.html" %}
{% from "pages/controls.html" import render_field %}

{% block fields %}
  {% for field in [form.business_id, form.name, form.active] %}{{ render_field(field) }}{% endfor %}
  <fieldset class="day-fields">
    <legend><h2>Working hours</h2></legend>
    <p class="secondary small">In the business’s timezone. For a break, write two periods: 09:00-12:00, 13:00-18:00.</p>
    {% for field in form.fields_by_weekday.values() %}{{ render_field(field) }}{% endfor %}
  </fieldset>
{% endblock %}
