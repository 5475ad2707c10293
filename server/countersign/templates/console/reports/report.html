{% extends "console/sidebar_layout.html" %}
{% import "console/reports/entries.html" as entries %}
{% block title %}{{ report.account_name }}, {{ report.month.first_day.strftime("%B %Y") }} change report{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('console.static', filename='report.css') }}">{% endblock %}
{% block content %}
{% set account, coverage = report.account, report.coverage %}
<div class="report-controls">
  <a class="back-link" href="{{ url_for('.show_accounts') }}">{{ ui.icon("chevron-left") }}Change reports</a>
  <form class="actions" aria-label="Report month">
    {{ form.month(aria_label="Month", autocomplete="off", data_report_month=true) }}
    <noscript><button class="button">Show</button></noscript>
    <button type="button" class="button primary-solid" data-print>{{ ui.icon("printer") }}Print</button>
  </form>
</div>
<article class="card report">
  <header>
    <p class="eyebrow">Change report · {{ report.month.first_day.strftime("%B %Y") }}</p>
    <h1>{{ report.account_name }}</h1>
    <p class="secondary">Prepared by {{ g.membership.organization.name }} · Ad account {{ account.external_id }} · Times in {{ account.timezone_name|replace("_", " ") }}</p>
  </header>
  <dl class="report-figures">
    <div>
      <dt>Approved first</dt>
      <dd>{{ "–" if report.approved_percent is none else report.approved_percent ~ "%" }}<span class="secondary">
        {% if not coverage.has_monitored_time %}Not monitored
        {% elif report.change_count %}{{ report.applied_count }} of {{ report.change_count|count_of("change") }}{{ "" if coverage.is_complete else " seen" }}
        {% else %}{{ "No changes" if coverage.is_complete else "None seen while monitored" }}{% endif %}
      </span></dd>
    </div>
    <div><dt>Approved changes</dt><dd>{{ report.applied_count }}<span class="secondary">Confirmed by Meta</span></dd></div>
    <div>
      <dt>Outside changes</dt>
      {% if coverage.has_monitored_time or report.external_entries %}
      <dd>{{ report.external_entries|length }}<span class="secondary">{{ "Without an approval" if coverage.is_complete else "Seen while monitored" }}</span></dd>
      {% else %}<dd>–<span class="secondary">Not monitored</span></dd>{% endif %}
    </div>
    <div><dt>Spend</dt><dd>{{ report.spend|money(account) if report.synced_day_count else "–" }}<span class="secondary">{{ report.synced_day_count }} of {{ report.month.day_count }} days</span></dd></div>
  </dl>
  <section>
    <h2>What this report covers</h2>
    <div class="report-entry">
      <dl class="facts report-coverage">
        {% for day_coverage, day_ranges in coverage.day_ranges.items() if day_ranges %}
        <div><dt>{{ texts.COVERAGE_LABELS[day_coverage] }}</dt><dd>{{ texts.format_day_ranges(day_ranges) }}</dd></div>
        {% endfor %}
      </dl>
      <p class="secondary">Countersign watches for new campaigns, and for changes to the status, daily budget or lifetime budget of campaigns and ad sets. It does not watch ads, creatives, audiences, bids, schedules or new ad sets, and it misses an edit that is undone before its next read of Meta.</p>
    </div>
  </section>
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
    {% elif coverage.is_complete %}<p class="report-entry secondary">None were found in this month.</p>
    {% elif coverage.has_monitored_time %}<p class="report-entry secondary">No outside change was seen while the account was monitored. The rest of the month is unknown.</p>
    {% else %}<p class="report-entry secondary">Unknown: the account was not monitored in this month.</p>{% endif %}
  </section>
  <footer class="secondary">
    <p>{{ "Meta was last read on " ~ texts.format_account_time(account.last_synced_at, account) ~ "." if account.last_synced_at else "The account has not been read from Meta yet." }}</p>
    <p>Impact figures are approximate. They compare the campaign after a change with an equal time in its average week before, and do not show that the change was the cause. An asterisk marks whole days counted from the day after the change.</p>
  </footer>
</article>
{% endblock %}
