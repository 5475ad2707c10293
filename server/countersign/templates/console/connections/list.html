{% extends "console/sidebar_layout.html" %}
{% block title %}Connections{% endblock %}
{% block content %}
{% set connect_link %}<a class="button primary-solid" href="{{ url_for('.add_connection') }}">{{ ui.icon("plus") }}Connect a business manager</a>{% endset %}
{% call ui.page_header("Connections", "The Meta business managers whose ad accounts your team works on.") %}{{ connect_link if connections }}{% endcall %}
{% for connection in connections %}{{ lists.connection_notice(connection) }}{{ lists.failing_accounts_notice(connection) }}{% endfor %}
<section class="card flush">
  {% if connections %}
  <ul class="rows">
    {% for connection in connections %}
    {% set manager = connection.business_manager %}
    <li>
      <a class="row" href="{{ url_for('.show_connection', business_manager_id=manager.id) }}">
        {{ ui.tinted_icon("plug" if manager.connected else "unplug", "primary" if manager.connected else "neutral") }}
        {{ ui.row_text(manager.name, connection.accounts|length|count_of("ad account") ~ (" · " ~ connection.unreadable_count ~ " can’t be read" if manager.connected and connection.unreadable_count else "")) }}
        {% if not manager.connected %}{{ ui.badge("Disconnected") }}
        {% elif connection.needs_attention %}{{ ui.badge("Needs attention", "warning") }}
        {% elif connection.pending_import_count %}{{ ui.badge("Importing", "info") }}
        {% else %}{{ ui.badge("Connected", "success") }}{% endif %}
        {{ ui.icon("chevron-right") }}
      </a>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {% call ui.empty_state("plug", "Nothing is connected yet", "Connect a business manager to import its Facebook and Instagram ad accounts. You need to be its admin at Meta.") %}{{ connect_link }}{% endcall %}
  {% endif %}
</section>
{% endblock %}
