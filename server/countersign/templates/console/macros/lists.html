{% import "console/macros/ui.html" as ui %}

{% macro audit_rows(entries) -%}
<ol class="rows">
  {% for entry in entries %}
  {% set created_at = entry.record.event.created_at %}
  <li class="row audit-row">
    {{ ui.tinted_icon(entry.wording.icon, entry.wording.tone) }}
    <div class="row-text">
      <span>{{ entry.sentence }}</span>
      {% if entry.account_name or entry.note %}<span class="secondary">{{ [entry.account_name, entry.note|truncate(300)]|select|join(" · ") }}</span>{% endif %}
      {% for line in entry.identity_lines %}<span class="secondary identity">{{ line }}</span>{% endfor %}
    </div>
    <time class="secondary" datetime="{{ created_at.isoformat() }}">{{ created_at|date }}, {{ created_at|time }}</time>
  </li>
  {% endfor %}
</ol>
{%- endmacro %}

{% macro failure_text(sync_error) -%}
Failing since {{ sync_error.first_failed_at|date }}, {{ sync_error.first_failed_at|time }}. {{ sync_error|sync_error }}
{%- endmacro %}

{% macro account_rows(accounts) -%}
<ul class="rows">
  {% for account in accounts %}
  <li class="row">
    {{ ui.avatar(account.name) }}
    <span class="row-text">
      <strong>{{ account.name }}</strong>
      {% if account.is_importing or account.readable and not account.is_restricted and not account.sync_error %}
      <span class="secondary">{{ account.currency }} · {{ account.external_id }}</span>
      {% else %}
      {% if account.unreadable_reason %}<span class="secondary">{{ UNREADABLE_REASON_TEXTS[account.unreadable_reason] }}</span>
      {% elif account.is_restricted %}<span class="secondary">{{ RESTRICTION_TEXTS[account.account_status] }}</span>{% endif %}
      {% if account.sync_error %}<span class="secondary">{{ failure_text(account.sync_error) }}</span>{% endif %}
      {% endif %}
    </span>
    {% if account.is_importing and account.sync_deferred_until and account.sync_deferred_until > get_now() %}{{ ui.badge("Waiting for Meta’s rate limit", "info") }}
    {% elif account.is_importing %}{{ ui.badge("Importing" if account.is_sync_running else "Trying again" if account.sync_failure_count else "Queued", "info") }}
    {% elif not account.readable %}{{ ui.badge("Can’t be read", "warning") }}
    {% elif account.sync_error %}{{ ui.badge("Not updating", "danger") }}
    {% elif account.is_restricted %}{{ ui.badge("Ads restricted", "warning") }}
    {% else %}{{ ui.badge("Synced " ~ account.last_synced_at|relative_time, "success") }}{% endif %}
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
{% if manager.unreadable_reason and manager.sync_error %}{{ manager.sync_error|sync_error }}{% endif %}
{% if manager.unreadable_reason == "app_secret_invalid" %}
<a href="{{ url_for('console.connections.add_connection', business_id=manager.external_id, app_id=manager.app_id) }}">Enter credentials</a>
{% elif manager.unreadable_reason in (none, "token_expired", "token_invalid") %}
<a href="{{ url_for('console.connections.replace_token', business_manager_id=manager.id) }}">Replace it now</a>
{% endif %}
{% endcall %}
{% endif %}
{% if manager.sync_error and not manager.unreadable_reason %}
{% call ui.notice("danger") %}<strong>{{ manager.name }}:</strong> Its list of ad accounts isn’t updating. {{ failure_text(manager.sync_error) }}{% endcall %}
{% endif %}
{%- endmacro %}

{% macro failing_accounts_notice(connection) -%}
{% if connection.failing_accounts %}
{% set account = connection.failing_accounts[0] %}
{% set other_count = connection.failing_accounts|length - 1 %}
{% call ui.notice("danger") %}
<strong>{{ account.name }} {{ "and " ~ other_count|count_of("other ad account") ~ " aren’t" if other_count else "isn’t" }} updating.</strong>
{{ account.sync_error|sync_error }}
<a href="{{ url_for('console.connections.show_connection', business_manager_id=connection.business_manager.id) }}">View the connection</a>
{% endcall %}
{% endif %}
{%- endmacro %}

{% macro access_summary(holder) -%}
{{ "All accounts" if holder.account_ids is none else holder.account_ids|length|count_of("account") }}
{%- endmacro %}

{% macro role_badge(role) -%}
{{ ui.badge(role|title, "primary" if role in ADMIN_ROLES else "neutral") }}
{%- endmacro %}
