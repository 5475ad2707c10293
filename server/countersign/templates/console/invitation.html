{% extends "console/card_layout.html" %}
{% set is_open = invitation and invitation.expires_at > get_now() %}
{% block title %}{% if is_open %}Join {{ invitation.organization.name }}{% elif invitation %}This invitation has expired{% else %}This invitation isn’t available{% endif %}{% endblock %}
{% block description %}
{% if is_open %}{{ invitation.invited_by.name }} ({{ invitation.invited_by.email }}) invited you as <strong>{{ invitation.role }}</strong>.
{% elif invitation %}Ask {{ invitation.invited_by.name }} to send it again.
{% else %}It was already used or revoked, or it was sent to another address. In that case, sign out and open the link again.{% endif %}
{% endblock %}
{% block content %}
{% if is_open %}
{% call ui.notice("info") %}<strong>{{ invitation.role|title }}:</strong> {{ ROLE_DESCRIPTIONS[invitation.role] }}{% endcall %}
{{ forms.post_button("Accept invitation", url_for(".post_accept_invitation", invitation_id=invitation.id), "button primary-solid") }}
{{ forms.post_button("Decline", url_for(".post_decline_invitation", invitation_id=invitation.id), "button quiet") }}
{% else %}
<a class="button primary-solid" href="{{ url_for('.show_home') }}">Go to the console</a>
{{ forms.post_button("Sign out", url_for("console.auth.sign_out", next=request.path), "button quiet") }}
{% endif %}
{% endblock %}
{% block footer %}Signed in as {{ g.device_session.user.email }}{% endblock %}
