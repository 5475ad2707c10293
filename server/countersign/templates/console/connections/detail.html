{% extends "console/sidebar_layout.html" %}
{% set manager = connection.business_manager %}
{% block title %}{{ manager.name }}{% endblock %}
{% block content %}
{% call ui.page_header(manager.name, "", "Connections", url_for(".show_connections")) %}
{% if manager.connected %}
{{ forms.post_button("Check connection", url_for(".post_check", business_manager_id=manager.id)) }}
<a class="button" href="{{ url_for('.replace_token', business_manager_id=manager.id) }}">{{ ui.icon("key-round") }}Replace token</a>
{% call forms.confirm_button("disconnect", "Disconnect", "Disconnect " ~ manager.name ~ "?", url_for(".post_disconnect", business_manager_id=manager.id)) %}
Countersign erases the token and can no longer read or change these accounts. Ads keep running, and proposals and history are kept.
{% endcall %}
{% else %}
<a class="button primary-solid" href="{{ url_for('.add_connection', business_id=manager.external_id, app_id=manager.app_id) }}">Connect again</a>
{% endif %}
{% endcall %}
{{ lists.connection_notice(connection) }}
<dl class="card facts">
  <div><dt>Status</dt><dd>{{ "Disconnected" if not manager.connected else "Can’t be read" if manager.unreadable_reason else "Connected" }}</dd></div>
  <div><dt>Business manager ID</dt><dd>{{ manager.external_id }}</dd></div>
  <div><dt>App ID</dt><dd>{{ manager.app_id }}</dd></div>
  <div><dt>Token expires</dt><dd>{{ "No token" if not manager.connected else manager.token_expires_at|date if manager.token_expires_at else "Never" }}</dd></div>
  <div><dt>Last check</dt><dd>{% if checked_at %}<a href="{{ url_for('.show_check', business_manager_id=manager.id) }}">{{ checked_at|date }}, {{ checked_at|time }}</a>{% else %}Never{% endif %}</dd></div>
</dl>
<section id="accounts" class="card flush"{% if connection.pending_import_count %} data-refresh{% endif %}>
  {% set total_count = connection.accounts|length %}
  {% set imported_count = connection.imported_count %}
  {% set expected_count = imported_count + connection.pending_import_count %}
  {% if connection.pending_import_count %}
  <div class="hero">
    <div><h2>Importing campaigns and results</h2><p id="import-progress">{{ imported_count }} of {{ expected_count|count_of("ad account") }} imported. You can leave this page.</p></div>
    <progress value="{{ imported_count }}" max="{{ expected_count }}" aria-labelledby="import-progress"></progress>
  </div>
  {% elif total_count %}
  <div class="card-title"><h2>Ad accounts</h2>{% if manager.connected %}<span class="secondary">{{ imported_count }} of {{ total_count }} imported</span>{% endif %}</div>
  {% endif %}
  {% if total_count %}{{ lists.account_rows(connection.accounts) }}
  {% else %}{{ ui.empty_state("megaphone", "No ad accounts found", "Add ad accounts to the business at Meta and assign them to the system user. They appear here with the next sync.") }}{% endif %}
</section>
{% endblock %}
