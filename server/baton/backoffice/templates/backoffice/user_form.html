{% extends "backoffice/model_form.html" %}
{% from "backoffice/parts.html" import render_post_button %}

{% set is_member = model and model.business_id %}

{% block subtitle %}
  {{ formatting.render_user_status(model) if model else "They get an e-mail with a link to set their password." }}
{% endblock %}

{% block submit_button %}
  <button class="button">{{ "Save" if is_member else "Send invitation" }}</button>
{% endblock %}

{% block content %}
  {{ super() }}
  {% if is_member %}
    <div class="actions">
      {{ render_post_button(
        "Send password reset" if model.password_hash else "Resend invitation",
        get_url(".send_password_link", user_id=model.id, url=return_url),
      ) }}
      <a class="button outline compact danger" href="{{ get_url('.remove_user', user_id=model.id, url=return_url) }}">Remove user</a>
    </div>
  {% endif %}
{% endblock %}
