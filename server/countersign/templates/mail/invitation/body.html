{% extends "layout.html" %}
{% block heading %}{{ _("Join %(organization)s", organization=invitation.organization.name) }}{% endblock %}
{% block content %}
<p style="margin: 0 0 20px;">{{ _("%(name)s (%(email)s) invited you to join %(organization)s on Countersign, where the team approves changes to its Facebook and Instagram campaigns.", name=invitation.invited_by.name, email=invitation.invited_by.email, organization=invitation.organization.name) }}</p>
<p style="margin: 0 0 20px;"><a href="{{ accept_url }}" style="display: inline-block; padding: 12px 24px; background: #4f46e5; border-radius: 999px; color: #ffffff; font-weight: 600; text-decoration: none;">{{ _("View invitation") }}</a></p>
<p style="margin: 0; color: #4b5563; font-size: 14px; line-height: 20px;">{{ _("You can also accept in the Countersign app. Sign up or sign in as %(email)s: the invitation works only for this address, for %(days)s days.", email=invitation.email, days=lifetime_days) }}</p>
{% endblock %}
{% block footer %}{{ _("If you did not expect this invitation, ignore this email.") }}{% endblock %}
