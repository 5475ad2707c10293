{% extends "console/sidebar_layout.html" %}
{% set OUTCOME_STYLES = {"works": ("check", "success", "Works"), "warning": ("triangle-alert", "warning", "Works with limits"), "failed": ("x", "danger", "Failed")} %}
{% block title %}Connection check{% endblock %}
{% block content %}
{% set finished_reports = reports|selectattr("check.is_finished")|list %}
{% set is_running = finished_reports|length < reports|length %}
{% call ui.page_header(self.title(), "Tries every kind of read that Countersign uses, on each ad account. Nothing is changed at Meta.", business_manager.name, url_for(".show_connection", business_manager_id=business_manager.id)) %}
{% if business_manager.connected %}{{ forms.post_button("Check again" if reports else "Check connection", url_for(".post_check", business_manager_id=business_manager.id)) }}{% endif %}
{% endcall %}
<section id="check" class="card flush"{% if is_running %} data-refresh{% endif %}>
  {% if not reports %}
  {{ ui.empty_state("shield-check", "Not checked yet", "A check takes a minute or two, and you can leave the page while it runs.") }}
  {% else %}
  {% set failed_count = finished_reports|selectattr("outcome", "eq", "failed")|list|length %}
  {% set limited_count = finished_reports|selectattr("outcome", "eq", "warning")|list|length %}
  <div class="hero">
    {% if is_running %}
    <div><h2>Checking with Meta</h2><p id="check-progress">{{ finished_reports|selectattr("check.account")|list|length }} of {{ (reports|length - 1)|count_of("ad account") }} checked. You can leave this page.</p></div>
    <progress value="{{ finished_reports|length }}" max="{{ reports|length }}" aria-labelledby="check-progress"></progress>
    {% else %}
    {% set tier_names = reports|map(attribute="tier_name")|select|unique|join(", ") %}
    <div>
      <h2>{{ "Some reads failed" if failed_count else "It works, with limits" if limited_count else "Every read works" }}</h2>
      <p>Checked {{ reports[0].check.requested_at|date }}, {{ reports[0].check.requested_at|time }} · Access tier: {{ tier_names or "not stated by Meta" }}</p>
    </div>
    {% endif %}
  </div>
  <ul class="rows">
    {% for report in reports %}
    {% set check = report.check %}
    {% set icon_name, tone, label = OUTCOME_STYLES[report.outcome] if check.is_finished else ("clock", "info", "Waiting for Meta’s rate limit" if check.is_waiting_for_quota else "Checking" if check.started_at else "Queued") %}
    {% set working_results = report.filter_results("works") %}
    {% set skipped_results = report.filter_results("skipped") %}
    <li class="row check-row">
      {{ ui.tinted_icon(icon_name, tone) }}
      <div class="row-text">
        <strong>{{ check.source.name }}</strong>
        <span class="secondary">{{ "Ad account" if check.account else "Business manager" }} · {{ check.source.external_id }}</span>
        {% for result in report.problems %}
        <p class="check-problem {{ OUTCOME_STYLES[result.outcome][1] }}"><b>{{ result.label }}:</b> {{ result.detail }}</p>
        {% endfor %}
        {% if check.is_finished and report.describe_tier() %}
        <p class="{{ 'check-problem warning' if report.fit and not report.fit.is_sufficient else 'secondary' }}">{{ report.describe_tier() }}</p>
        {% endif %}
        {% if working_results and not is_running %}
        <details>
          <summary>{{ working_results|length|count_of("read") }} worked</summary>
          <p class="secondary">{{ working_results|map(attribute="label")|join(" · ") }}</p>
          {% if skipped_results %}<p class="secondary"><b>Nothing to try them on:</b> {{ skipped_results|map(attribute="label")|join(" · ") }}</p>{% endif %}
        </details>
        {% endif %}
      </div>
      {{ ui.badge(label, tone) }}
    </li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
<section class="card prose">
  <h2>Good to know</h2>
  <p><b>Access tiers.</b> Every new Meta app has the Limited tier, which allows few requests per ad account. After 500 requests in 15 days you can ask for the Full tier, under <b>Marketing API Access Tier</b> in the app’s dashboard.</p>
  <p><b>Publishing.</b> No read shows whether the Meta app is published. Until it is, Meta refuses every new ad with error 1885183.</p>
</section>
{% endblock %}
