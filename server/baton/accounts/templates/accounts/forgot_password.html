{% extends "accounts/form.html" %}
{% from "pages/controls.html" import render_field %}

{% block title %}{{ text("forgot_title") }}{% endblock %}
{% block subtitle %}{{ text("forgot_message") }}{% endblock %}
{% block submit_label %}{{ text("forgot_button") }}{% endblock %}

{% block fields %}
  {{ render_field(form.email, text("email_label"), autocomplete="username") }}
{% endblock %}
