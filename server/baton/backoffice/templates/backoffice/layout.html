{% extends "pages/document.html" %}
{% from "pages/controls.html" import render_csrf_input, render_icon, render_notice %}

{# Replaces Flask-Admin's wording. #}
{% set flash_texts = {
  "Record was successfully created.": "Saved.",
  "Record was successfully saved.": "Saved.",
  "Failed to create record.": "Nothing was saved. Correct the marked fields.",
  "Failed to save record.": "Nothing was saved. Correct the marked fields.",
} %}

{% macro render_menu_link(item) %}
  <a href="{{ item.get_url() }}" {% if item.is_active(admin_view) %}aria-current="page"{% endif %}>
    {{ render_icon(item.get_icon_value()) }} {{ item.name }}
  </a>
{% endmacro %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('backoffice.static', filename='backoffice.css') }}" />
{% endblock %}

{% block body %}
  <div class="layout">
    <aside class="sidebar">
      <a class="brand" href="{{ url_for('admin.index_view') }}">
        <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="36" height="36" />
        <span><strong>Baton</strong> <span class="secondary small">Back office</span></span>
      </a>
      <nav aria-label="Sections">
        {% for item in admin_view.admin.menu() %}
          {% if item.is_category() %}
            <p class="menu-heading">{{ item.name }}</p>
            {% for child in item.get_children() %}{{ render_menu_link(child) }}{% endfor %}
          {% else %}
            {{ render_menu_link(item) }}
          {% endif %}
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('backoffice.sign_out') }}">
        {{ render_csrf_input() }}
        <span class="secondary small">{{ current_user.email }}</span>
        <button class="button outline compact">{{ render_icon("logout") }} Sign out</button>
      </form>
    </aside>

    <main class="content">
      {% block back_link %}{% endblock %}
      <header class="heading-row">
        <div>
          <h1>{{ self.title() }}</h1>
          <p class="secondary">{% block subtitle %}{% endblock %}</p>
        </div>
        {% block header_actions %}{% endblock %}
      </header>
      {% for category, message in get_flashed_messages(with_categories=true) %}
        {{ render_notice(flash_texts.get(message, message), "success" if category == "success" else "danger") }}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
