{% extends "backoffice/layout.html" %}
{% from "backoffice/parts.html" import render_empty_state %}
{% from "pages/controls.html" import render_field %}

{% block title %}Client erasure{% endblock %}
{% block subtitle %}Find a client who asked a business to delete their data.{% endblock %}

{% block content %}
  <form class="card form narrow" role="search" novalidate>
    {% for field in form %}{{ render_field(field) }}{% endfor %}
    <div class="actions"><button class="button">Search</button></div>
  </form>

  {% if clients %}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            {% for label in ["Name", "Phone", "Channels", "First seen"] %}<th scope="col">{{ label }}</th>{% endfor %}
            <td></td>
          </tr>
        </thead>
        <tbody>
          {% for client in clients %}
            <tr>
              <td><strong>{{ client.name }}</strong></td>
              <td>{{ client.phone or "—" }}</td>
              <td>
                {% for identity in client.identities %}
                  {{ formatting.render_tag(CHANNEL_NAMES[identity.channel], "neutral") }}
                {% else %}
                  —
                {% endfor %}
              </td>
              <td data-column="created_at">{{ formatting.format_instant(client.created_at) }}</td>
              <td class="action-cell">
                <a class="button outline compact danger" href="{{ get_url('.erase_client', client_id=client.id, url=request.full_path) }}">Erase</a>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if clients | length == max_count %}
      <p class="secondary small">Showing the first {{ max_count }}. Type more of the name or phone to narrow the list.</p>
    {% endif %}
  {% elif clients is not none %}
    {{ render_empty_state("magnify", "No results", "No client of this business matches “" ~ form.search.data ~ "”.") }}
  {% endif %}
{% endblock %}
