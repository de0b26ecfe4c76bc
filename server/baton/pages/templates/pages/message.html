{# Shows the texts `<name>_title`, `<name>_message` and, given `button_url`, `<name>_button`. #}
{% extends "pages/card.html" %}

{% block title %}{{ text(name ~ "_title") }}{% endblock %}
{% block subtitle %}{{ text(name ~ "_message") }}{% endblock %}

{% block content %}
  {% if button_url %}
    <a class="button" href="{{ button_url }}">{{ text(name ~ "_button") }}</a>
  {% endif %}
{% endblock %}
