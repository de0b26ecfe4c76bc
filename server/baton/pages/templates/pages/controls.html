{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('pages.static', filename='icons.svg') }}#{{ name }}" /></svg>
{%- endmacro %}

{% macro render_notice(message, tone="danger") %}
  <p class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ render_icon("check-circle-outline" if tone == "success" else "alert-circle-outline") }}
    {{ message }}
  </p>
{% endmacro %}

{% macro render_csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />
{%- endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro render_field(field, label=none, hint=none) %}
  {% set label = label or field.label.text %}
  {% set hint = hint or field.description %}
  {% set note_id = field.id ~ "-note" if field.errors or hint else false %}
  <div class="field">
    {% if field.type == "BooleanField" %}
      <label class="checkbox">{{ field(aria_describedby=note_id) }} {{ label }}</label>
    {% else %}
      <label for="{{ field.id }}">{{ label }}</label>
      {{ field(class="input", aria_describedby=note_id, aria_invalid="true" if field.errors else false, **kwargs) }}
    {% endif %}
    {% if field.errors %}
      <p id="{{ note_id }}" class="field-error" role="alert">{{ field.errors[0] }}</p>
    {% elif hint %}
      <p id="{{ note_id }}" class="secondary small">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}
