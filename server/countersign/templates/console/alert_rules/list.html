{% extends "console/sidebar_layout.html" %}
{% block title %}Alert rules{% endblock %}
{% block content %}
{% set is_admin = g.membership.is_admin %}
{% set add_link %}<a class="button {{ 'primary-solid' if is_admin }}" href="{{ url_for('.add_rule') }}">{{ ui.icon("plus" if is_admin else "search") }}{{ "New rule" if is_admin else "Try a rule" }}</a>{% endset %}
{% call ui.page_header("Alert rules", "A rule flags campaigns in the app when they cross a value. It never changes them.") %}{{ add_link if rules }}{% endcall %}
<section class="card flush">
  {% if rules %}
  <ul class="rows">
    {% for rule in rules %}
    <li class="row wrapping">
      {{ ui.tinted_icon("bell-ring", "primary" if rule.is_enabled else "neutral") }}
      {{ ui.row_text(rule.name, describe_condition(rule) ~ " · " ~ lists.access_summary(rule)) }}
      <div class="actions">
        {{ ui.badge("On", "success") if rule.is_enabled else ui.badge("Off") }}
        {% if is_admin %}
        {% set label = "Turn off" if rule.is_enabled else "Turn on" %}
        {{ forms.post_button(label, url_for(".post_rule_state", rule_id=rule.id, action="disable" if rule.is_enabled else "enable"), "button quiet", label ~ " " ~ rule.name) }}
        {% endif %}
        {% set label = "Edit" if is_admin else "View" %}
        <a class="button quiet" href="{{ url_for('.edit_rule', rule_id=rule.id) }}" aria-label="{{ label }} {{ rule.name }}">{{ label }}</a>
      </div>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {% call ui.empty_state("bell-ring", "No alert rules yet", "For example: cost per purchase above 40 over the last 3 days." if is_admin else "Owners and admins create rules. You can try one on your accounts.") %}{{ add_link }}{% endcall %}
  {% endif %}
</section>
{% endblock %}
