{% extends "accounts/form.html" %}
{% from "pages/controls.html" import render_field %}

{% block title %}{{ text("new_password_title" if user.password_hash else "first_password_title") }}{% endblock %}
{% block subtitle %}
  {{ text("new_password_message" if user.password_hash else "first_password_message", business=user.business.name) }}
{% endblock %}
{% block submit_label %}{{ text("save_password_button") }}{% endblock %}

{% block fields %}
  {# Tells a password manager which account the password belongs to. #}
  <div class="field">
    <label for="email">{{ text("email_label") }}</label>
    <input id="email" class="input" type="email" autocomplete="username" value="{{ user.email }}" readonly />
  </div>
  {{ render_field(form.password, text("new_password_label"), text("password_minimum", length=min_password_length), autocomplete="new-password") }}
  {{ render_field(form.confirmation, text("confirmation_label"), autocomplete="new-password") }}
{% endblock %}
