{% extends "backoffice/form.html" %}

{% block title %}{{ title }}{% endblock %}
{% block fields %}<p>{{ message }}</p>{% endblock %}
{% block submit_button %}<button class="button destructive">{{ button_label }}</button>{% endblock %}
