{% import "console/macros/ui.html" as ui %}

{% macro person(label, user, timestamp, account, texts) -%}
<div><dt>{{ label }}</dt><dd>{{ user.name or DELETED_USER_NAME }}<span class="secondary">{{ texts.format_account_time(timestamp, account) }}</span></dd></div>
{%- endmacro %}

{% macro heading(row, get_name, account, texts) -%}
<header>
  <div>
    <h3>{{ texts.get_campaign_name(row, get_name) }}{% if row.ad_set %} <span class="secondary">· Ad set {{ get_name(row.ad_set) }}</span>{% endif %}</h3>
    <p class="change">{{ texts.describe_values(row.before, row.after, account) }}</p>
  </div>
  {{ caller() }}
</header>
{%- endmacro %}

{% macro roas(value) -%}{{ "–" if value is none else "%.2f×"|format(value) }}{%- endmacro %}

{% macro impact_table(checks, account) -%}
<table>
  <thead><tr><th scope="col">Impact</th><th scope="col">Spend</th><th scope="col">Week before</th><th scope="col">ROAS</th><th scope="col">Week before</th></tr></thead>
  <tbody>
    {% for check in checks %}
    <tr>
      <th scope="row">{{ check.horizon_hours }} hours{% if check.state == "computed" and check.method == "whole_days" %}*{% endif %}</th>
      {% if check.state == "computed" %}
      <td>{{ check.spend_after|money(account) }}</td><td class="secondary">{{ check.spend_baseline|money(account) }}</td>
      <td>{{ roas(check.roas_after) }}</td><td class="secondary">{{ roas(check.roas_baseline) }}</td>
      {% else %}
      <td colspan="4" class="secondary">{{ "Still being measured" if check.state == "pending" else "Not enough data to compare" }}</td>
      {% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{%- endmacro %}

{% macro approved_entry(entry, account, texts) -%}
{% set proposal = entry.proposal %}
<li class="report-entry">
  {% call heading(proposal, entry.get_name, account, texts) %}
  {% if entry.is_revert %}{{ ui.badge("Revert", "info") }}{% endif %}
  {% if not proposal.applied_at %}{{ ui.badge("Not confirmed", "warning") }}{% endif %}
  {% endcall %}
  <blockquote>{{ proposal.reason }}</blockquote>
  <dl class="facts">
    {{ person("Proposed", proposal.proposed_by_reference, proposal.created_at, account, texts) }}
    {{ person("Self-approved" if proposal.decided_by_id == proposal.proposed_by_id else "Approved", proposal.decided_by_reference, proposal.decided_at, account, texts) }}
    {{ person("Applied", proposal.applied_by_reference, proposal.write_started_at or proposal.state_changed_at, account, texts) }}
    <div>
      <dt>Confirmed by Meta</dt>
      {% if proposal.applied_at %}
      <dd>{{ texts.format_value(proposal.after, account) if proposal.campaign_id else "Created paused" }}<span class="secondary">{{ texts.format_account_time(proposal.applied_at, account) }}</span></dd>
      {% else %}<dd>No confirmation</dd>{% endif %}
    </div>
  </dl>
  {% if entry.checks %}{{ impact_table(entry.checks, account) }}{% endif %}
</li>
{%- endmacro %}

{% macro external_entry(entry, account, texts) -%}
{% set change = entry.change %}
<li class="report-entry">
  {% call heading(change, entry.get_name, account, texts) %}
  {% if entry.revert %}{{ ui.badge("Reverted", "info") if entry.revert.applied_at else ui.badge("Revert proposed") }}{% endif %}
  {% endcall %}
  <dl class="facts">
    <div><dt>{{ "Changed" if change.is_time_exact else "Noticed" }}</dt><dd>{{ change.actor_name or "Person unknown" }}<span class="secondary">{{ texts.format_account_time(change.changed_at, account) }}</span></dd></div>
    {% if change.acknowledged_at %}{{ person("Acknowledged", change.acknowledged_by_reference, change.acknowledged_at, account, texts) }}
    {% else %}<div><dt>Acknowledged</dt><dd>Not yet</dd></div>{% endif %}
  </dl>
</li>
{%- endmacro %}
