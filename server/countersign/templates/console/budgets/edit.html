{% extends "console/sidebar_layout.html" %}
{% block title %}Monthly budget of {{ account.name }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call ui.page_header(account.name, "Months follow the ad account’s time zone, " ~ account.timezone_name|replace("_", " ") ~ ".", "Monthly budgets", url_for(".show_budgets")) %}
{% if budget %}
{% call forms.confirm_button("remove-budget", "Remove budget", "Remove this budget?", url_for(".remove_budget", account_id=account.id)) %}The app will stop showing a projection for {{ account.name }}. Its ads keep running.{% endcall %}
{% endif %}
{% endcall %}
<section class="card">
  {% call forms.post_form(form) %}
  {{ forms.field(form.amount, inputmode="decimal", autocomplete="off", autofocus=true) }}
  {{ forms.form_actions("Save budget", url_for(".show_budgets")) }}
  {% endcall %}
</section>
{% endblock %}
