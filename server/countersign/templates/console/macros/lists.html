{% import "console/macros/ui.html" as ui %}

{% macro audit_rows(entries) -%}
<ol class="rows">
  {% for entry in entries %}
  <li class="row audit-row">
    {{ ui.tinted_icon(entry.wording.icon, entry.wording.tone) }}
    <div class="row-text">
      <span>{{ entry.sentence }}</span>
      {% if entry.account or entry.note %}<span class="secondary">{{ [entry.account.name if entry.account, entry.note|truncate(300)]|select|join(" · ") }}</span>{% endif %}
    </div>
    <time class="secondary" datetime="{{ entry.event.created_at.isoformat() }}">{{ entry.event.created_at|date }}, {{ entry.event.created_at|time }}</time>
  </li>
  {% endfor %}
</ol>
{%- endmacro %}

{% macro account_rows(accounts) -%}
<ul class="rows">
  {% for account in accounts %}
  <li class="row">
    {{ ui.avatar(account.name) }}
    {{ ui.row_text(account.name, UNREADABLE_REASON_TEXTS[account.unreadable_reason] if account.unreadable_reason else account.currency ~ " · " ~ account.external_id) }}
    {% if not account.readable %}{{ ui.badge("Can’t be read", "warning") }}
    {% elif account.last_synced_at %}{{ ui.badge("Synced " ~ account.last_synced_at|relative_time, "success") }}
    {% elif account.sync_deferred_until and account.sync_deferred_until > get_now() %}{{ ui.badge("Waiting for Meta’s rate limit", "info") }}
    {% else %}{{ ui.badge("Importing" if account.is_sync_running else "Queued", "info") }}{% endif %}
  </li>
  {% endfor %}
</ul>
{%- endmacro %}

{% macro connection_notice(connection) -%}
{% set manager = connection.business_manager %}
{% if manager.connected and (manager.unreadable_reason or connection.is_token_expiring) %}
{% set is_broken = manager.unreadable_reason or manager.token_expires_at <= get_now() %}
{% call ui.notice("danger" if is_broken else "warning") %}
<strong>{{ manager.name }}:</strong>
{% if manager.unreadable_reason %}{{ UNREADABLE_REASON_TEXTS[manager.unreadable_reason] }}
{% elif is_broken %}{{ UNREADABLE_REASON_TEXTS["token_expired"] }}
{% else %}The token expires {{ manager.token_expires_at|relative_time }}, on {{ manager.token_expires_at|date }}. After that, nothing can be read or applied.{% endif %}
{% if manager.unreadable_reason == "app_secret_invalid" %}
<a href="{{ url_for('console.connections.add_connection', business_id=manager.external_id, app_id=manager.app_id) }}">Enter credentials</a>
{% elif manager.unreadable_reason in (none, "token_expired", "token_invalid") %}
<a href="{{ url_for('console.connections.replace_token', business_manager_id=manager.id) }}">Replace it now</a>
{% endif %}
{% endcall %}
{% endif %}
{%- endmacro %}

{% macro access_summary(holder) -%}
{{ "All accounts" if holder.account_ids is none else holder.account_ids|length|count_of("account") }}
{%- endmacro %}

{% macro role_badge(role) -%}
{{ ui.badge(role|title, "primary" if role in ADMIN_ROLES else "neutral") }}
{%- endmacro %}
