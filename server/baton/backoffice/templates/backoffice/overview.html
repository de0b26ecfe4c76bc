{% extends "backoffice/layout.html" %}
{% from "backoffice/parts.html" import render_empty_state, render_link_row, render_section %}
{% from "pages/controls.html" import render_icon %}

{% block title %}Overview{% endblock %}
{% block subtitle %}What needs your attention, across all businesses.{% endblock %}

{% block header_actions %}
  <a class="button" href="{{ url_for('admin_businesses.create_view') }}">{{ render_icon("plus") }} New business</a>
{% endblock %}

{% block content %}
  <div class="figures">
    {% for label, count, icon, endpoint in [
      ("Rejected channel tokens", rejected_token_count, "link-variant-off", "admin_channels"),
      ("Failed webhook events", failed_webhook_count, "webhook", "admin_webhooks"),
      ("Failed agent deliveries", failed_delivery_count, "creation", "admin_deliveries"),
      ("Failed e-mails", failed_email_count, "email-alert-outline", "admin_emails"),
    ] %}
      <a class="card figure" href="{{ url_for(endpoint ~ '.index_view') }}">
        <span class="icon-tile tone-{{ 'danger' if count else 'neutral' }}">{{ render_icon(icon) }}</span>
        <b>{{ count }}</b>
        <span class="secondary small">{{ label }}</span>
      </a>
    {% endfor %}
  </div>

  {% if setups %}
    {% call render_section("Newest businesses", "See all", url_for("admin_businesses.index_view")) %}
      {% for setup in setups %}
        {% set done_count = setup.checklist.values() | select | list | length %}
        {% set step_count = setup.checklist | length %}
        {{ render_link_row(
          url_for("admin_businesses.show_business", business_id=setup.business.id),
          setup.business.name,
          "Created " ~ formatting.format_instant(setup.business.created_at),
          formatting.render_tag("Ready", "success") if done_count == step_count
            else formatting.render_tag(done_count ~ " of " ~ step_count ~ " steps done", "warning"),
        ) }}
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ render_empty_state("store-outline", "No businesses yet", "Choose New business to set up the first one.") }}
  {% endif %}
{% endblock %}
