{% extends "console/sidebar_layout.html" %}
{% block title %}Change reports{% endblock %}
{% block content %}
{{ ui.page_header("Change reports", "What changed in an ad account each month, why, and who approved it. Print one to hand to the client.") }}
<section class="card flush">
  {% if accounts %}
  <ul class="rows">
    {% for account in accounts %}
    <li>
      <a class="row" href="{{ url_for('.show_report', account_id=account.id) }}">
        {{ ui.avatar(account.name) }}
        {{ ui.row_text(account.name, account.currency ~ " · " ~ account.external_id) }}
        {{ ui.icon("chevron-right") }}
      </a>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("file-text", "No ad accounts yet", "Once a business manager is connected, each of its ad accounts has a report for every month.") }}
  {% endif %}
</section>
{% endblock %}
