{% from "pages/controls.html" import render_csrf_input, render_icon %}

{% macro render_empty_state(icon, title, message, tone="info") %}
  <div class="card empty-state">
    <span class="status-icon tone-{{ tone }}">{{ render_icon(icon) }}</span>
    <h2>{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
  </div>
{% endmacro %}

{% macro render_post_button(label, url) %}
  <form method="post" action="{{ url }}">
    {{ render_csrf_input() }}
    <button class="button outline compact">{{ label }}</button>
  </form>
{% endmacro %}

{% macro render_section(title, action_label, action_url) %}
  <section class="card section" aria-label="{{ title }}">
    <header class="heading-row">
      <h2>{{ title }}</h2>
      <a class="button outline compact" href="{{ action_url }}">{{ action_label }}</a>
    </header>
    {{ caller() }}
  </section>
{% endmacro %}

{% macro render_link_row(url, title, detail, trailing="") %}
  <a class="row" href="{{ url }}">
    <span class="row-text"><strong>{{ title }}</strong> <span class="secondary small">{{ detail }}</span></span>
    {{ trailing }}
  </a>
{% endmacro %}
