{% extends "console/sidebar_layout.html" %}
{% block title %}Settings{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% set organization = g.membership.organization %}
{{ ui.page_header("Settings", organization.name ~ " · Created " ~ organization.created_at|date) }}
{% if g.membership.is_admin %}
{% call forms.post_form(form, class="card form") %}
{{ forms.field(form.name, autocomplete="organization") }}
{{ forms.form_actions("Save name") }}
{% endcall %}
{% endif %}
<ul class="card flush rows">
  {% if g.membership.role == "owner" %}
  <li class="row wrapping">
    {{ ui.row_text("Transfer ownership", "Another member becomes an owner, and you become an admin.") }}
    <a class="button" href="{{ url_for('.confirm_transfer') }}">Transfer</a>
  </li>
  {% endif %}
  <li class="row wrapping">
    {{ ui.row_text("Leave the organization", "You are the only owner. Transfer ownership first." if is_last_owner else "You need a new invitation to come back.") }}
    {% if is_last_owner %}<button class="button" disabled>Leave</button>
    {% else %}
    {% call forms.confirm_button("leave", "Leave", "Leave " ~ organization.name ~ "?", url_for(".post_leave")) %}
    You lose access at once, and your unapplied approvals can no longer be applied. History keeps your name.
    {% if invited_emails %}The pending invitations that you sent will be revoked: {{ invited_emails|join(", ") }}.{% endif %}
    {% endcall %}
    {% endif %}
  </li>
  {% if g.membership.role == "owner" %}
  <li class="row wrapping">
    {{ ui.row_text("Delete the organization", "Erases its connections, proposals and results. Ads keep running.") }}
    <a class="button danger-outline" href="{{ url_for('.confirm_deletion') }}">Delete</a>
  </li>
  {% endif %}
</ul>
{% endblock %}
