{# A page with one form that posts to the current URL. #}
{% extends "backoffice/layout.html" %}
{% from "pages/controls.html" import render_csrf_input, render_field, render_icon %}

{% block back_link %}
  <a class="back-link" href="{{ return_url }}">{{ render_icon("arrow-left") }} Back</a>
{% endblock %}

{% block content %}
  <form class="card form narrow" method="post" enctype="multipart/form-data" autocomplete="off" novalidate>
    {{ render_csrf_input() }}
    {% block fields %}
      {% for field in form %}{{ render_field(field) }}{% endfor %}
    {% endblock %}
    <div class="actions">
      {% block submit_button %}<button class="button">Save</button>{% endblock %}
      <a class="button outline" href="{{ return_url }}">Cancel</a>
    </div>
  </form>
{% endblock %}
