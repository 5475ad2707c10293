{% extends "security_notice_layout.html" %}
{% block heading %}{{ _("Your Countersign password was changed") }}{% endblock %}
