{% extends "console/sidebar_layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "This can’t be undone.", "Your account", url_for(".show_profile")) }}
{% if owned_organizations %}
{% call ui.notice("warning") %}You are the only owner of {{ owned_organizations|length|count_of("organization") }}. Transfer or delete each one first.{% endcall %}
<ul class="card flush rows">
  {% for organization in owned_organizations %}
  <li><a class="row" href="{{ url_for('console.settings.show_settings', org_id=organization.id) }}">{{ ui.avatar(organization.name) }}{{ ui.row_text(organization.name, "Open its settings") }}{{ ui.icon("chevron-right") }}</a></li>
  {% endfor %}
</ul>
{% else %}
{% call forms.post_form(form, class="card form") %}
<ul class="prose">
  <li>Your name, email and password are erased, and every device is signed out.</li>
  <li>You leave every organization. Your unapplied approvals can no longer be applied, and pending invitations that you sent are revoked.</li>
  <li>Proposals and audit events stay, without your name.</li>
</ul>
{{ forms.secret_field(form.password, "current-password") }}
{{ forms.form_actions("Delete account", url_for(".show_profile"), "danger-solid") }}
{% endcall %}
{% endif %}
{% endblock %}
