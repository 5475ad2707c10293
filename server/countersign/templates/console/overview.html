{% extends "console/sidebar_layout.html" %}
{% block title %}Overview{% endblock %}
{% block content %}
{% set membership = g.membership %}
{{ ui.page_header("Overview", "Set up and review here. Proposing, approving and applying happen in the Countersign app.") }}
{% for connection in connections %}{{ lists.connection_notice(connection) }}{{ lists.failing_accounts_notice(connection) }}{% endfor %}

{% set done_count = steps|selectattr("is_done")|list|length %}
{% if done_count < steps|length %}
{% set next_step = steps|rejectattr("is_done")|first %}
<section class="card flush">
  <div class="hero">
    <div><h2>Set up {{ membership.organization.name }}</h2><p id="setup-progress">{{ done_count }} of {{ steps|length }} steps done</p></div>
    <progress value="{{ done_count }}" max="{{ steps|length }}" aria-labelledby="setup-progress"></progress>
  </div>
  <ol class="rows">
    {% for step in steps %}
    <li class="row wrapping">
      {% if step.is_done %}<span class="step-number success" role="img" aria-label="Done">{{ ui.icon("check") }}</span>
      {% else %}<span class="step-number {{ 'primary' if step == next_step else 'neutral' }}">{{ loop.index }}</span>{% endif %}
      {{ ui.row_text(step.title, step.description) }}
      {% if step.action_url and not step.is_done %}<div class="actions"><a class="button {{ 'primary-solid' if step == next_step }}" href="{{ step.action_url }}">{{ step.action_label }}</a></div>{% endif %}
    </li>
    {% endfor %}
  </ol>
</section>
{% endif %}

{% macro tile(icon_name, label, value, caption) %}
<div class="card tile">{{ ui.tinted_icon(icon_name) }}<div><span class="eyebrow">{{ label }}</span><strong>{{ value }}</strong><span class="secondary">{{ caption }}</span></div></div>
{% endmacro %}
{% set unreadable_count = accounts|rejectattr("readable")|list|length %}
{% set failing_count = accounts|selectattr("readable")|selectattr("sync_error")|list|length %}
{% set restricted_count = accounts|selectattr("readable")|selectattr("is_restricted")|list|length %}
{% set problems = [unreadable_count and unreadable_count ~ " can’t be read", failing_count and failing_count ~ " not updating", restricted_count and restricted_count ~ " restricted"]|select|join(" · ") %}
<div class="tiles">
  {{ tile("megaphone", "Ad accounts", accounts|length, problems or ("All can be read" if accounts else "None yet")) }}
  {{ tile("users", "Members", member_count, "Including you") }}
  {{ tile("shield-check", "Your role", membership.role|title, "Can " ~ membership.permissions|join(", ") if membership.permissions else "Read only") }}
</div>

{% if not membership.is_admin %}
<section class="card flush">
  <h2 class="card-title">Your ad accounts</h2>
  {% if accounts %}{{ lists.account_rows(accounts) }}
  {% else %}{{ ui.empty_state("megaphone", "No ad accounts yet", "An owner or admin connects Meta and gives you access.") }}{% endif %}
</section>
{% endif %}

{% if entries %}
<section class="card flush">
  <div class="card-title"><h2>Recent activity</h2><a href="{{ url_for('console.audit.show_audit_log') }}">View all</a></div>
  {{ lists.audit_rows(entries) }}
</section>
{% endif %}
{% endblock %}
