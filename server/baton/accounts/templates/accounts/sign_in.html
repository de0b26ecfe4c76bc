{% extends "accounts/form.html" %}
{% from "pages/controls.html" import render_field %}

{% block submit_label %}{{ text("sign_in_button") }}{% endblock %}

{% block fields %}
  {{ render_field(form.email, text("email_label"), autocomplete="username") }}
  {{ render_field(form.password, text("password_label"), autocomplete="current-password") }}
{% endblock %}
