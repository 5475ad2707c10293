{% extends "console/sidebar_layout.html" %}
{% block title %}Replace the token{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "The current token stays in use until Meta accepts the new one.", business_manager.name, url_for(".show_connection", business_manager_id=business_manager.id)) }}
<section class="card stack">
  <div class="prose">{% include "console/connections/token_step.html" %}</div>
  {% call forms.post_form(form) %}
  {{ forms.field(form.access_token, class="masked", autocomplete="off", spellcheck="false") }}
  <p class="field-hint"><span>It must come from app {{ business_manager.app_id }}. If the app or its secret has changed, <a href="{{ url_for('.add_connection', business_id=business_manager.external_id) }}">enter all credentials again</a>.</span></p>
  {{ forms.form_actions("Check and replace", url_for(".show_connection", business_manager_id=business_manager.id)) }}
  {% endcall %}
</section>
{% endblock %}
