{% extends "console/card_layout.html" %}
{% block title %}Choose a new password{% endblock %}
{% block description %}If <strong>{{ email }}</strong> has an account, we sent it a code. Your other devices will be signed out.{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
{{ forms.code_field(form.code) }}
{{ forms.secret_field(form.password, "new-password") }}
<button class="button primary-solid">Save and sign in</button>
{% endcall %}
{{ forms.post_button("Send a new code", url_for(".resend_reset_code", next=get_next_url()), "button quiet") }}
{% endblock %}
{% block footer %}Wrong address? <a href="{{ url_for('.forgot_password', next=get_next_url()) }}">Start again</a>{% endblock %}
