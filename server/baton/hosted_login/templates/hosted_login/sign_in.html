{% extends "accounts/sign_in.html" %}

{% block title %}{{ text("sign_in_title") }}{% endblock %}
{% block subtitle %}{{ text("sign_in_message") }}{% endblock %}

{% block fields %}
  {{ super() }}
  <a class="form-link" href="{{ url_for('account_pages.request_password_reset', ui_locales=language) }}">{{ text("forgot_link") }}</a>
{% endblock %}

{% block content %}
  {{ super() }}
  <footer class="secondary small">{{ text("sign_in_footer") }}</footer>
{% endblock %}
