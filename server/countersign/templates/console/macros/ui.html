{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ url_for('console.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro tinted_icon(name, tone="primary") -%}
<span class="tinted-icon {{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro avatar(name) -%}
<span class="avatar" aria-hidden="true">{{ name|initials }}</span>
{%- endmacro %}

{% macro badge(text, tone="neutral") -%}
<span class="badge {{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro brand() -%}
<a class="brand" href="{{ url_for('console.home.show_home') }}"><img src="{{ url_for('console.static', filename='mark.svg') }}" alt="" width="32" height="32">Countersign</a>
{%- endmacro %}

{% macro notice(tone) -%}
<div class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon({"success": "circle-check", "info": "info"}.get(tone, "triangle-alert")) }}
  <div>{{ caller() }}</div>
</div>
{%- endmacro %}

{% macro flashed_notices() -%}
{% for tone, text in get_flashed_messages(with_categories=true) %}{% call notice(tone) %}{{ text }}{% endcall %}{% endfor %}
{%- endmacro %}

{# The body of a call block holds the page's actions. #}
{% macro page_header(title, description="", back_label="", back_url="") -%}
<header class="page-header">
  <div>
    {% if back_url %}<a class="back-link" href="{{ back_url }}">{{ icon("chevron-left") }}{{ back_label }}</a>{% endif %}
    <h1>{{ title }}</h1>
    {% if description %}<p class="secondary">{{ description }}</p>{% endif %}
  </div>
  {% if caller %}<div class="actions">{{ caller() }}</div>{% endif %}
</header>
{%- endmacro %}

{% macro empty_state(icon_name, title, message) -%}
<div class="empty-state">
  {{ tinted_icon(icon_name) }}
  <h2>{{ title }}</h2>
  <p class="secondary">{{ message }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{%- endmacro %}

{% macro row_text(title, description="") -%}
<span class="row-text"><strong>{{ title }}</strong> {% if description %}<span class="secondary">{{ description }}</span>{% endif %}</span>
{%- endmacro %}
