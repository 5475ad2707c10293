{% extends "console/sidebar_layout.html" %}
{% block title %}Monthly budgets{% endblock %}
{% block content %}
{{ ui.page_header("Monthly budgets", "Approvers see what each change does to the client’s month. A budget only warns: it never stops an ad.") }}
<section class="card flush">
  {% if accounts %}
  <ul class="rows">
    {% for account in accounts %}
    {% set budget = budgets.get(account.id) %}
    <li class="row wrapping">
      {{ ui.avatar(account.name) }}
      {% if not budget %}{{ ui.row_text(account.name, "No monthly budget") }}
      {% elif budget.spend is none %}{{ ui.row_text(account.name, budget.amount|money(account) ~ " a month · This month’s spend isn’t imported yet") }}
      {% else %}{{ ui.row_text(account.name, budget.spend|money(account) ~ " of " ~ budget.amount|money(account) ~ " spent · " ~ budget.projected_spend|money(account) ~ " projected") }}{% endif %}
      <div class="actions">
        {% if budget and budget.is_overrun %}{{ ui.badge((budget.projected_spend - budget.amount)|money(account) ~ " over", "warning") }}
        {% elif budget and budget.spend is not none %}{{ ui.badge("On track", "success") }}{% endif %}
        {% if g.membership.is_admin and account.currency_offset %}
        {% set label = "Edit" if budget else "Set budget" %}
        <a class="button quiet" href="{{ url_for('.edit_budget', account_id=account.id) }}" aria-label="{{ label }} {{ account.name }}">{{ label }}</a>
        {% endif %}
      </div>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("wallet", "No ad accounts yet", "Once a business manager is connected, each of its ad accounts can have a monthly budget.") }}
  {% endif %}
</section>
<section class="card prose">
  <h2>How the projection works</h2>
  <p>It starts from this month’s spend, in the ad account’s time zone. Each running <b>daily budget</b> is added in full for the time left until its end date or the end of the month. What is left of a <b>lifetime budget</b> is spread evenly until its end date. Campaigns often spend less than their budgets, so the projection tends to be high.</p>
</section>
{% endblock %}
