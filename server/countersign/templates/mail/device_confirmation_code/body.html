{% extends "code_layout.html" %}
{% block heading %}{{ _("Confirm your device") }}{% endblock %}
{% block instruction %}{{ _("Enter this code in Countersign to confirm your new device:") }}{% endblock %}
{% block footer %}{{ _("If you did not ask for this code, someone else knows your password. Reset it now.") }}{% endblock %}
