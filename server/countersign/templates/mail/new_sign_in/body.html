{% extends "security_notice_layout.html" %}
{% block heading %}{{ _("New sign-in to your Countersign account") }}{% endblock %}
