{% extends "console/card_layout.html" %}
{% block title %}Create your account{% endblock %}
{% block description %}One account works here and in the app.{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
{{ forms.field(form.name, autocomplete="name", autofocus=true) }}
{{ forms.email_field(form.email) }}
{{ forms.secret_field(form.password, "new-password") }}
<button class="button primary-solid">Create account</button>
{% endcall %}
{% endblock %}
{% block footer %}Already have an account? <a href="{{ url_for('.sign_in', next=get_next_url()) }}">Sign in</a>{% endblock %}
