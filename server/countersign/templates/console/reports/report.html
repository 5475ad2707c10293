{% extends "console/sidebar_layout.html" %}
{% import "console/reports/entries.html" as entries %}
{% block title %}{{ report.account.name }}, {{ report.month.first_day.strftime("%B %Y") }} change report{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('console.static', filename='report.css') }}">{% endblock %}
{% block content %}
{% set account = report.account %}
<div class="report-controls">
  <a class="back-link" href="{{ url_for('.show_accounts') }}">{{ ui.icon("chevron-left") }}Change reports</a>
  <form class="actions" aria-label="Report month">
    {{ form.month(aria_label="Month") }}
    <button class="button">Show</button>
    <button type="button" class="button primary-solid" data-print>{{ ui.icon("printer") }}Print</button>
  </form>
</div>
<article class="card report">
  <header>
    <p class="eyebrow">Change report · {{ report.month.first_day.strftime("%B %Y") }}</p>
    <h1>{{ account.name }}</h1>
    <p class="secondary">Prepared by {{ g.membership.organization.name }} · Ad account {{ account.external_id }} · Times in {{ account.timezone_name|replace("_", " ") }}</p>
  </header>
  <dl class="report-figures">
    <div><dt>Approved first</dt><dd>{{ "–" if report.approved_percent is none else report.approved_percent ~ "%" }}<span class="secondary">{{ report.applied_count ~ " of " ~ report.change_count|count_of("change") if report.change_count else "No changes" }}</span></dd></div>
    <div><dt>Approved changes</dt><dd>{{ report.applied_count }}<span class="secondary">Confirmed by Meta</span></dd></div>
    <div><dt>Outside changes</dt><dd>{{ report.external_entries|length }}<span class="secondary">Without an approval</span></dd></div>
    <div><dt>Spend</dt><dd>{{ report.spend|money(account) if report.synced_day_count else "–" }}<span class="secondary">{{ report.synced_day_count }} of {{ report.month.day_count }} days</span></dd></div>
  </dl>
  <section>
    <h2>Approved changes</h2>
    {% if report.approved_entries %}
    <ol>{% for entry in report.approved_entries %}{{ entries.approved_entry(entry, account, texts) }}{% endfor %}</ol>
    {% else %}<p class="report-entry secondary">No approved change was applied in this month.</p>{% endif %}
  </section>
  <section>
    <h2>Changes made outside Countersign</h2>
    {% if report.external_entries %}
    <ol>{% for entry in report.external_entries %}{{ entries.external_entry(entry, account, texts) }}{% endfor %}</ol>
    {% else %}<p class="report-entry secondary">None were found in this month.</p>{% endif %}
  </section>
  <footer class="secondary">
    <p>The report covers new campaigns, and the statuses and budgets of campaigns and ad sets, since the account was connected to Countersign. {{ "Meta was last read on " ~ texts.format_account_time(account.last_synced_at, account) ~ "." if account.last_synced_at else "The account has not been read from Meta yet." }}</p>
    <p>Impact figures are approximate. They compare the campaign after a change with an equal time in its average week before, and do not show that the change was the cause. An asterisk marks whole days counted from the day after the change.</p>
  </footer>
</article>
{% endblock %}
