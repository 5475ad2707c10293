{% extends "layout.html" %}
{% block content %}
<p style="margin: 0;">{% block instruction %}{% endblock %}</p>
<p dir="ltr" style="margin: 20px 0; padding: 18px 0; background: #eef2ff; border-radius: 12px; color: #4f46e5; font-size: {{ 34 if code|length <= 6 else 24 }}px; font-weight: 700; letter-spacing: {{ 8 if code|length <= 6 else 3 }}px; line-height: 40px; text-align: center;">{{ code }}</p>
<p style="margin: 0;">{{ _("The code is valid for %(minutes)s minutes. Do not share it with anyone.", minutes=lifetime_minutes) }}</p>
{% endblock %}
