{% extends "code_layout.html" %}
{% block heading %}{{ _("Reset your password") }}{% endblock %}
{% block instruction %}{{ _("Enter this code in Countersign to choose a new password:") }}{% endblock %}
{% block footer %}{{ _("If you did not ask for this, ignore this email. Your password stays the same.") }}{% endblock %}
