{% extends "backoffice/list.html" %}
{% from "backoffice/parts.html" import render_post_button %}

{% block header_actions %}
  {% if count %}{{ render_post_button("Replay all", get_url(".replay_events")) }}{% endif %}
{% endblock %}

{% block action_heading %}<td></td>{% endblock %}

{% block action_cell %}
  <td class="action-cell">
    <div class="actions">
      {{ render_post_button("Replay", get_url(".replay_events", event_id=row.id)) }}
      {% if admin_view.delete_label %}
        <a class="button outline compact danger" href="{{ get_url('.delete_row', row_id=row.id) }}">Delete</a>
      {% endif %}
    </div>
  </td>
{% endblock %}
