{% extends "console/card_layout.html" %}
{% block title %}Check your email{% endblock %}
{% block description %}Enter the code that we sent to <strong>{{ email }}</strong>.{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
{{ forms.code_field(form.code) }}
<button class="button primary-solid">Confirm email</button>
{% endcall %}
{{ forms.post_button("Send a new code", url_for(".resend_sign_up_code", next=get_next_url()), "button quiet") }}
{% endblock %}
{% block footer %}Wrong address? <a href="{{ url_for('.sign_up', next=get_next_url()) }}">Start again</a>{% endblock %}
