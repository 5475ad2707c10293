{% extends "console/card_layout.html" %}
{% block title %}Sign in{% endblock %}
{% block description %}
{% if "/invitations/" in (get_next_url() or "") %}To see your invitation, sign in or create an account with the address that it was sent to.
{% else %}Connect Meta, manage your team and read the audit log.{% endif %}
{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
{{ forms.email_field(form.email, autofocus=true) }}
{{ forms.secret_field(form.password, "current-password") }}
<button class="button primary-solid">Sign in</button>
<a class="button quiet" href="{{ url_for('.forgot_password', next=get_next_url()) }}">Forgot password?</a>
{% endcall %}
{% endblock %}
{% block footer %}New to Countersign? <a href="{{ url_for('.sign_up', next=get_next_url()) }}">Create an account</a>{% endblock %}
