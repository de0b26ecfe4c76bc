{% extends "backoffice/list.html" %}
{% from "backoffice/parts.html" import render_post_button %}

{% block header_actions %}
  {% if count %}{{ render_post_button("Replay all", get_url(".replay_events")) }}{% endif %}
{% endblock %}

{% block action_heading %}<td></td>{% endblock %}

{% block action_cell %}
  <td class="action-cell">{{ render_post_button("Replay", get_url(".replay_events", event_id=row.id)) }}</td>
{% endblock %}
