{% extends "layout.html" %}
{% block heading %}{{ _("No Countersign account uses this address") }}{% endblock %}
{% block content %}
<p style="margin: 0;">{{ _("Someone asked to reset the password for this address, but it has no account. Try the address that you signed up with, or create an account.") }}</p>
{% endblock %}
{% block footer %}{{ _("If you did not ask for this, ignore this email.") }}{% endblock %}
