{% extends "code_layout.html" %}
{% block heading %}{{ _("Confirm your email") }}{% endblock %}
{% block instruction %}{{ _("Enter this code in Countersign to finish creating your account:") }}{% endblock %}
{% block footer %}{{ _("If you did not sign up, ignore this email. No account is created without the code.") }}{% endblock %}
