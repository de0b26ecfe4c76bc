{% extends "backoffice/layout.html" %}
{% from "backoffice/parts.html" import render_link_row, render_section %}
{% from "pages/controls.html" import render_icon %}

{# Each linked page preselects this business and returns here. #}
{% set link_arguments = {"business_id": business.id, "url": request.path} %}
{% set edit_url = url_for(".edit_view", id=business.id, url=request.path) %}

{% block title %}{{ business.name }}{% endblock %}
{% block subtitle %}
  {{ business.timezone }} · {{ business.currency }} · {{ formatting.LANGUAGE_NAMES[business.locale] }}
{% endblock %}

{% block back_link %}
  <a class="back-link" href="{{ url_for('.index_view') }}">{{ render_icon("arrow-left") }} All businesses</a>
{% endblock %}

{% block header_actions %}<a class="button outline" href="{{ edit_url }}">Edit business</a>{% endblock %}

{% block content %}
  <ul class="checklist" aria-label="Set-up">
    {% for label, is_done in setup.checklist.items() %}
      <li class="notice {{ 'tone-success' if is_done else 'pending' }}">
        <span role="img" aria-label="{{ 'Done' if is_done else 'To do' }}">{{ render_icon("check-circle-outline" if is_done else "circle-outline") }}</span>
        {{ label }}
      </li>
    {% endfor %}
  </ul>

  <div class="sections">
    {% call render_section("Team", "Invite user", url_for("admin_users.create_view", **link_arguments)) %}
      {% for user in setup.users %}
        {{ render_link_row(
          url_for("admin_users.edit_view", id=user.id, url=request.path),
          user.name,
          user.role | capitalize ~ " · " ~ user.email,
          formatting.render_user_status(user),
        ) }}
      {% else %}
        <p class="row secondary">Nobody can sign in yet. Invite the owner first.</p>
      {% endfor %}
    {% endcall %}

    {% call render_section("Professionals", "Add professional", url_for("admin_professionals.create_view", **link_arguments)) %}
      {% for professional in setup.professionals %}
        {{ render_link_row(
          url_for("admin_professionals.edit_view", id=professional.id, url=request.path),
          professional.name,
          formatting.format_work_hours(professional),
          formatting.render_professional_status(professional),
        ) }}
      {% else %}
        <p class="row secondary">Every booking needs a professional.</p>
      {% endfor %}
    {% endcall %}

    {% call render_section("Channels", "Link channel", url_for("admin_channels.create_view", **link_arguments)) %}
      {% for link in business.channel_links %}
        {{ render_link_row(
          url_for("admin_channels.edit_view", id=link.id, url=request.path),
          CHANNEL_NAMES[link.channel],
          link.account_id,
          formatting.render_link_status(link),
        ) }}
      {% else %}
        <p class="row secondary">Link WhatsApp, Instagram or Messenger to receive messages.</p>
      {% endfor %}
      {% if "whatsapp" in business.channels %}
        <p class="row secondary small">Approved WhatsApp templates: {{ setup.template_count }}</p>
      {% endif %}
    {% endcall %}

    {% call render_section("Agent", "Edit URL", edit_url) %}
      {% for url, title, detail, is_set in [
        (edit_url, "URL", business.agent_url or "Where Baton posts events", business.agent_url),
        (url_for(".generate_credential", kind="api-key", **link_arguments), "API key", "The agent calls Baton with it", business.agent_api_key_hash),
        (url_for(".generate_credential", kind="signing-secret", **link_arguments), "Signing secret", "The agent verifies Baton’s events with it", business.agent_signing_secret),
      ] %}
        {{ render_link_row(url, title, detail, formatting.render_tag("Set", "success") if is_set else formatting.render_tag("Not set", "warning")) }}
      {% endfor %}
      {% if business.agent_paused %}
        <p class="row secondary small">The owner has paused the agent in the app.</p>
      {% endif %}
    {% endcall %}

    {% call render_section("Services", "Add service", url_for("admin_services.create_view", **link_arguments)) %}
      {% for service in setup.services %}
        {{ render_link_row(
          url_for("admin_services.edit_view", id=service.id, url=request.path),
          service.name,
          service.duration_minutes ~ " min",
        ) }}
      {% else %}
        <p class="row secondary">Optional. A service gives a booking its name and duration.</p>
      {% endfor %}
    {% endcall %}

    {% call render_section("Ads", "Upload ad spend", url_for(".upload_ad_spend", **link_arguments)) %}
      {{ render_link_row(
        edit_url,
        "Ad account",
        "Spend uploaded through " ~ setup.last_spend_date if setup.last_spend_date else "No spend uploaded",
        formatting.render_tag("Linked", "success") if business.ad_account_linked else formatting.render_tag("Not linked", "neutral"),
      ) }}
    {% endcall %}
  </div>
  <p class="secondary small">Business ID: {{ business.id }}</p>
{% endblock %}
