{% extends "backoffice/layout.html" %}
{% from "backoffice/parts.html" import render_empty_state %}
{% from "pages/controls.html" import render_icon %}

{% block title %}{{ admin_view.name }}{% endblock %}
{% block subtitle %}{{ admin_view.description }}{% endblock %}

{% block header_actions %}
  {% if admin_view.can_create %}
    <a class="button" href="{{ get_url('.create_view', url=return_url) }}">{{ render_icon("plus") }} {{ admin_view.create_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if search_supported and (count or search) %}
    <form class="search" role="search">
      {{ render_icon("magnify") }}
      <input class="input" type="search" name="search" value="{{ search or '' }}" aria-label="Search" placeholder="Search {{ admin_view.name | lower }}" />
    </form>
  {% endif %}

  {% if count %}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            {% for column, label in list_columns %}
              <th scope="col">
                {% if admin_view.is_sortable(column) %}
                  {% set is_sorted = sort_column == loop.index0 %}
                  <a href="{{ sort_url(loop.index0, is_sorted) }}">
                    {{ label }}
                    {% if is_sorted %}{{ render_icon("chevron-down" if sort_desc else "chevron-up") }}{% endif %}
                  </a>
                {% else %}
                  {{ label }}
                {% endif %}
              </th>
            {% endfor %}
            {% block action_heading %}{% endblock %}
          </tr>
        </thead>
        <tbody>
          {% for row in data %}
            <tr>
              {% for column, _ in list_columns %}
                {% set value = get_value(row, column) %}
                <td data-column="{{ column }}">
                  {% if loop.first and admin_view.can_edit %}
                    <a href="{% block row_url scoped %}{{ get_url('.edit_view', id=row.id, url=return_url) }}{% endblock %}"><strong>{{ value }}</strong></a>
                  {% else %}
                    {{ "—" if value in (none, "") else value }}
                  {% endif %}
                </td>
              {% endfor %}
              {% block action_cell scoped %}{% endblock %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if num_pages > 1 or page > 0 %}
      <nav class="actions" aria-label="Pages">
        {% if page > 0 %}<a class="button outline compact" href="{{ pager_url(page - 1) }}">Previous</a>{% endif %}
        {% if page + 1 < num_pages %}<a class="button outline compact" href="{{ pager_url(page + 1) }}">Next</a>{% endif %}
        <span class="secondary small">Page {{ page + 1 }} of {{ num_pages }} · {{ count }} in total</span>
      </nav>
    {% endif %}
  {% elif search %}
    {{ render_empty_state("magnify", "No results", "Nothing matches “" ~ search ~ "”. Check the spelling.") }}
  {% elif admin_view.can_create %}
    {{ render_empty_state(admin_view.menu_icon_value, admin_view.empty_title, "Choose " ~ admin_view.create_label ~ " to get started.") }}
  {% else %}
    {{ render_empty_state("check-circle-outline", admin_view.empty_title, "Anything that fails after its retries shows up here.", "success") }}
  {% endif %}
{% endblock %}
