{% extends "backoffice/form.html" %}
{% from "pages/controls.html" import render_notice %}

{% block title %}Erase {{ client.name }}?{% endblock %}
{% block subtitle %}{{ client.business.name }} · {{ client.phone or "No phone" }}{% endblock %}

{% block fields %}
  {{ render_notice("This can’t be undone, and it lowers the business’s past figures.", "warning") }}
  <p>Baton permanently deletes:</p>
  <ul>
    <li>The client’s name, phone and note</li>
    <li>{{ conversation_count }} conversation{{ "s" if conversation_count != 1 }}, with all messages, notes and media files</li>
    <li>{{ booking_count }} booking{{ "s" if booking_count != 1 }}, including any upcoming ones</li>
  </ul>
{% endblock %}

{% block submit_button %}<button class="button destructive">Erase permanently</button>{% endblock %}
