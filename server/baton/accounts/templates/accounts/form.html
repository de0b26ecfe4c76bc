{% extends "pages/card.html" %}
{% from "pages/controls.html" import render_csrf_input, render_notice %}

{% block content %}
  <form class="form" method="post" novalidate>
    {{ render_csrf_input() }}
    {% block fields %}{% endblock %}
    {% for error in form.form_errors %}{{ render_notice(error) }}{% endfor %}
    <button class="button">{% block submit_label %}{% endblock %}</button>
  </form>
{% endblock %}
