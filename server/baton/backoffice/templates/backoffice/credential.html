{% extends "backoffice/form.html" %}
{% from "pages/controls.html" import render_notice %}

{% block title %}Agent {{ label }}{% endblock %}
{% block subtitle %}{{ business.name }}{% endblock %}

{% block fields %}
  <input type="hidden" name="version" value="{{ version }}" />
  {% if version %}
    {{ render_notice("The current " ~ label ~ " stops working at once. The agent can’t answer clients until it has the new one.", "warning") }}
  {% endif %}
  <p>The new {{ label }} is shown only once, so have the agent’s configuration at hand.</p>
{% endblock %}

{% block submit_button %}
  <button class="button {{ 'destructive' if version }}">{{ "Rotate" if version else "Generate" }} {{ label }}</button>
{% endblock %}

{% block content %}
  {% if credential %}
    <div class="card form narrow">
      {{ render_notice("Copy it into the agent’s configuration now. It won’t be shown again.", "warning") }}
      <output class="credential" aria-label="New {{ label }}">{{ credential }}</output>
      <div class="actions"><a class="button" href="{{ return_url }}">Done</a></div>
    </div>
  {% else %}
    {{ super() }}
  {% endif %}
{% endblock %}
