{% import "console/macros/ui.html" as ui %}

{% macro post_form(form=none, action="", class="form") -%}
<form method="post" {% if action %}action="{{ action }}" {% endif %}class="{{ class }}" novalidate>
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  {% if form %}{{ form.hidden_tag() }}{% endif %}
  {% for error in (form.form_errors if form else []) %}{% call ui.notice("danger") %}{{ error }}{% endcall %}{% endfor %}
  {{ caller() }}
</form>
{%- endmacro %}

{% macro post_button(label, action, class="button", description="") -%}
{% call post_form(action=action, class="inline-form") %}<button class="{{ class }}"{% if description %} aria-label="{{ description }}"{% endif %}>{{ label }}</button>{% endcall %}
{%- endmacro %}

{# A button that asks before it posts to action. The body of the call block explains the consequences. #}
{% macro confirm_button(dialog_id, label, title, action, class="button danger-outline") -%}
<button type="button" class="{{ class }}" data-dialog="{{ dialog_id }}">{{ label }}</button>
<dialog id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title">
  {{ ui.tinted_icon("triangle-alert", "danger") }}
  <h2 id="{{ dialog_id }}-title">{{ title }}</h2>
  <p class="secondary">{{ caller() }}</p>
  <div class="actions">
    <form method="dialog" class="inline-form"><button class="button">Cancel</button></form>
    {{ post_button(label, action, "button danger-solid") }}
  </div>
</dialog>
{%- endmacro %}

{% macro field_message(field) -%}
{% if field.errors %}<p class="field-error" id="{{ field.id }}-message" role="alert">{{ ui.icon("circle-alert") }}{{ field.errors[0] }}</p>
{% elif field.description %}<p class="field-hint" id="{{ field.id }}-message">{{ field.description }}</p>{% endif %}
{%- endmacro %}

{# Keyword arguments become attributes of the control. #}
{% macro field(field) -%}
{% set attributes = dict(kwargs, aria_invalid="true" if field.errors else false, aria_describedby=field.id ~ "-message" if field.errors or field.description else false) %}
<div class="field">
  {{ field.label }}
  {{ field(**attributes) }}
  {{ field_message(field) }}
</div>
{%- endmacro %}

{# The submitted value is never sent back to the browser. #}
{% macro secret_field(form_field, autocomplete="off") -%}
{{ field(form_field, type="password", value="", autocomplete=autocomplete, **kwargs) }}
{%- endmacro %}

{% macro email_field(form_field) -%}
{{ field(form_field, inputmode="email", autocomplete="username", autocapitalize="none", spellcheck="false", **kwargs) }}
{%- endmacro %}

{% macro code_field(form_field) -%}
{{ field(form_field, inputmode="numeric", autocomplete="one-time-code", class="code-input", autofocus=true) }}
{%- endmacro %}

{% macro choice(type, name, value, label, is_checked, description="") -%}
<label class="choice">
  <input type="{{ type }}" name="{{ name }}" value="{{ value }}"{% if is_checked %} checked{% endif %}{{ kwargs|xmlattr }}>
  {{ ui.row_text(label, description) }}
</label>
{%- endmacro %}

{% macro choice_group(field, class="choices") -%}
<fieldset class="field"{% if field.errors %} aria-describedby="{{ field.id }}-message"{% endif %}>
  <legend>{{ field.label.text }}</legend>
  <div class="{{ class }}">{{ caller() }}</div>
  {{ field_message(field) }}
</fieldset>
{%- endmacro %}

{% macro form_actions(label, cancel_url="", class="primary-solid") -%}
<div class="actions form-actions">
  <button class="button {{ class }}">{{ label }}</button>
  {% if cancel_url %}<a class="button quiet" href="{{ cancel_url }}">Cancel</a>{% endif %}
</div>
{%- endmacro %}
