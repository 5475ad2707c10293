{% extends "console/sidebar_layout.html" %}
{% block title %}{{ member.user.name }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% set name = member.user.name %}
{% set invited_emails = form.invited_emails.data %}
{{ ui.page_header(name, member.user.email ~ " · Joined " ~ member.created_at|date, "Members", url_for(".show_members")) }}
{% call forms.post_form(form, class="card form") %}
{% include "console/members/access_fields.html" %}
{% if invited_emails %}
<div class="limited-access">{% call ui.notice("warning") %}With this role, saving revokes the pending invitations that {{ name }} sent: {{ invited_emails }}.{% endcall %}</div>
{% endif %}
<p class="field-hint">Changes take effect at once. If this person loses the right to approve in an account, their unapplied approvals there can no longer be applied.</p>
{{ forms.form_actions("Save changes", url_for(".show_members")) }}
{% endcall %}
{% if member != g.membership %}
<ul class="card flush rows">
  <li class="row wrapping">
    {{ ui.row_text("Sign out all devices", "For a lost or stolen phone.") }}
    {% call forms.confirm_button("sign-out-member", "Sign out devices", "Sign out " ~ name ~ " everywhere?", url_for(".post_sign_out_member", user_id=member.user_id), "button") %}
    Every phone and browser is signed out at once. They can sign in again with their password.
    {% endcall %}
  </li>
  <li class="row wrapping">
    {{ ui.row_text("Remove from the organization", "History keeps their name.") }}
    {% call forms.confirm_button("remove-member", "Remove member", "Remove " ~ name ~ "?", url_for(".post_remove_member", user_id=member.user_id)) %}
    They lose access at once. Their unapplied approvals can no longer be applied.
    {% if invited_emails %}The pending invitations that they sent will be revoked: {{ invited_emails }}.{% endif %}
    {% endcall %}
  </li>
</ul>
{% endif %}
{% endblock %}
