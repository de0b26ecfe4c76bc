{% extends "pages/document.html" %}

{% block body %}
  <div class="card-page">
    <main>
      <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="Baton" width="64" height="64" />
      <header>
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </header>
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
