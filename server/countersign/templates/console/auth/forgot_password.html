{% extends "console/card_layout.html" %}
{% block title %}Reset your password{% endblock %}
{% block description %}We’ll email you a code to choose a new one.{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
{{ forms.email_field(form.email, autofocus=true) }}
<button class="button primary-solid">Send code</button>
{% endcall %}
{% endblock %}
{% block footer %}<a href="{{ url_for('.sign_in', next=get_next_url()) }}">Back to sign in</a>{% endblock %}
