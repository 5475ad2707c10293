{% extends "console/sidebar_layout.html" %}
{% block title %}Delete {{ form.organization_name }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "This can’t be undone.", "Settings", url_for(".show_settings")) }}
{% call forms.post_form(form, class="card form") %}
<ul class="prose">
  <li>Every member loses access. Their own accounts stay.</li>
  <li>Meta tokens, proposals, alert rules and imported results are erased.</li>
  <li>The audit log can no longer be opened. <a href="{{ url_for('console.audit.export_audit_log') }}">Export it first</a>.</li>
  <li>Nothing changes at Meta: your ads keep running and spending.</li>
</ul>
{{ forms.field(form.name, autocomplete="off") }}
{{ forms.form_actions("Delete organization", url_for(".show_settings"), "danger-solid") }}
{% endcall %}
{% endblock %}
