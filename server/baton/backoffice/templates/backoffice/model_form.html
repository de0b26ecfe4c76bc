{% extends "backoffice/form.html" %}

{% block title %}{{ admin_view.edit_label if model else admin_view.create_label }}{% endblock %}

{% block content %}
  {{ super() }}
  {% if model and admin_view.delete_label %}
    <div class="actions">
      <a class="button outline compact danger" href="{{ get_url('.delete_row', row_id=model.id, url=return_url) }}">{{ admin_view.delete_label }}</a>
    </div>
  {% endif %}
{% endblock %}
