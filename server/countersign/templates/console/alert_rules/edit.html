{% extends "console/sidebar_layout.html" %}
{% block title %}{{ rule.name if rule else "New alert rule" }}{% endblock %}
{% block content %}
{% set is_admin = g.membership.is_admin %}
{{ ui.page_header(self.title(), "The rule is checked for each campaign after every sync." if is_admin else "You can preview a rule. Only owners and admins can save one.", "Alert rules", url_for(".show_rules")) }}
<div class="columns">
  {% call forms.post_form(form, class="card form") %}
  {{ forms.field(form.name, autocomplete="off") }}
  <div class="field-grid">
    {{ forms.field(form.metric) }}
    {{ forms.field(form.window) }}
    {{ forms.field(form.comparison) }}
    {{ forms.field(form.threshold, inputmode="decimal", autocomplete="off") }}
  </div>
  <div class="currency-field">{{ forms.field(form.currency) }}</div>
  {% include "console/account_selection.html" %}
  <div class="actions form-actions">
    <button class="button" formaction="{{ request.path }}#preview">Preview</button>
    {% if is_admin %}<button class="button primary-solid" name="save" formaction="{{ request.path }}">Save rule</button>{% endif %}
  </div>
  {% endcall %}
  <section id="{{ 'preview' if not form.errors else 'no-preview' }}" class="card flush">
    <div class="card-title"><h2>Would fire now</h2>{% if matches %}<span class="secondary">{{ matches|length|count_of("campaign") }}</span>{% endif %}</div>
    {% if matches %}
    <ul class="rows">
      {% for match in matches[:max_row_count] %}
      <li class="row">{{ ui.row_text(match.campaign.name, match.account.name) }}<strong class="amount">{{ format_metric(match.measurement.value, form.metric.data, match.account.currency) }}</strong></li>
      {% endfor %}
      {% if matches|length > max_row_count %}<li class="row secondary">And {{ matches|length - max_row_count }} more.</li>{% endif %}
    </ul>
    {% elif matches is none %}{{ ui.empty_state("search", "No preview yet", "Choose Preview to see which campaigns meet the condition.") }}
    {% else %}{{ ui.empty_state("circle-check", "No campaign meets it", "The rule would not fire with the latest results.") }}{% endif %}
  </section>
</div>
{% endblock %}
