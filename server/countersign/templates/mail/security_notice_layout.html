{% extends "layout.html" %}
{% block content %}
{% for event in events %}
<p style="margin: 0 0 12px; padding: 12px 16px; background: #eef2ff; border-radius: 12px; overflow-wrap: anywhere;"><strong dir="auto">{{ event.device_name }}</strong><br>{{ event.time }}</p>
{% endfor %}
{% if omitted_count %}
<p style="margin: 0 0 12px;">{{ ngettext("And %(num)d more.", "And %(num)d more.", omitted_count) }}</p>
{% endif %}
<p style="margin: 20px 0;">{{ _("If this was not you, reset your password now. That signs out every device.") }}</p>
<p style="margin: 0;"><a href="{{ reset_url }}" style="display: inline-block; padding: 12px 24px; background: #4f46e5; border-radius: 999px; color: #ffffff; font-weight: 600; text-decoration: none;">{{ _("Reset your password") }}</a></p>
{% endblock %}
{% block footer %}{{ _("If this was you, there is nothing to do.") }}{% endblock %}
