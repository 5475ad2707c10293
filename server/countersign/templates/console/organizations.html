{% extends "console/sidebar_layout.html" %}
{% block title %}Create or join an organization{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "An organization holds an agency’s ad accounts, team and history.") }}
{% if invitations %}
<section class="card flush">
  <h2 class="card-title">Your invitations</h2>
  <ul class="rows">
    {% for invitation in invitations %}
    <li class="row wrapping">
      {{ ui.avatar(invitation.organization.name) }}
      {{ ui.row_text(invitation.organization.name, invitation.invited_by.name ~ " invited you as " ~ invitation.role) }}
      <div class="actions">
        {{ forms.post_button("Decline", url_for(".post_decline_invitation", invitation_id=invitation.id), "button quiet") }}
        {{ forms.post_button("Accept", url_for(".post_accept_invitation", invitation_id=invitation.id), "button primary-solid") }}
      </div>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}
<section class="card stack">
  <div><h2>New organization</h2><p class="secondary">You’ll be its owner. Next, you connect Meta and invite your team.</p></div>
  {% call forms.post_form(form) %}
  {{ forms.field(form.name, autocomplete="organization") }}
  {{ forms.form_actions("Create organization", class="" if invitations else "primary-solid") }}
  {% endcall %}
</section>
{% if not invitations %}
{% call ui.notice("info") %}Joining a team? Ask one of its admins to invite <strong>{{ g.device_session.user.email }}</strong>. The invitation then appears here and in the app.{% endcall %}
{% endif %}
{% endblock %}
