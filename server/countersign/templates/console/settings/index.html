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
  <li class="row wrapping">
    {{ ui.row_text("Confirm new devices: " ~ ("on" if organization.confirm_new_devices else "off"), "When it is on, a new phone or browser needs an emailed code before it approves, applies, lifts the stop or makes changes here. Pausing and setting the stop never need it.") }}
    {% if g.membership.is_admin and organization.confirm_new_devices %}
    {% call forms.confirm_button("device-confirmation-off", "Turn off", "Stop confirming new devices?", url_for(".post_device_confirmation", state="off"), "button") %}
    Anyone who learns a member’s password can then approve and apply as that member.
    {% endcall %}
    {% elif g.membership.is_admin %}
    {{ forms.post_button("Turn on", url_for(".post_device_confirmation", state="on")) }}
    {% endif %}
  </li>
</ul>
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
