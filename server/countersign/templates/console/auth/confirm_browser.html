{% extends "console/card_layout.html" %}
{% block title %}Confirm this browser{% endblock %}
{% block description %}
{% if is_code_sent %}Enter the code that we sent to <strong>{{ g.device_session.user.email }}</strong>.
{% else %}Your organization asks for an emailed code before a new browser can change its members, connections or settings. We’ll send it to <strong>{{ g.device_session.user.email }}</strong>.{% endif %}
{% endblock %}
{% block content %}
{% set send_url = url_for(".send_confirmation_code", next=get_next_url()) %}
{% if is_code_sent or form.errors %}
{% call forms.post_form(form) %}
{{ forms.code_field(form.code) }}
<button class="button primary-solid">Confirm browser</button>
{% endcall %}
{{ forms.post_button("Send a new code", send_url, "button quiet") }}
{% else %}
{% call forms.post_form(action=send_url) %}<button class="button primary-solid">Send code</button>{% endcall %}
{% endif %}
{% endblock %}
{% block footer %}Only reading? <a href="{{ get_next_url() or url_for('console.home.show_home') }}">Skip</a>{% endblock %}
