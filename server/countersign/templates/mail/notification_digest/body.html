{% extends "layout.html" %}
{% from "notification_digest/summary.txt" import describe_notification, describe_subject %}
{% block heading %}{{ ngettext("%(num)d item needs you in Countersign", "%(num)d items need you in Countersign", total_count) }}{% endblock %}
{% block content %}
{% for notification in notifications %}
<p style="margin: 0; padding: 12px 0; border-bottom: 1px solid #e2e8f0;">
  <strong>{{ describe_notification(notification) | forceescape }}</strong><br>
  <span style="color: #4b5563; font-size: 14px;">{{ describe_subject(notification) | forceescape }}</span>
</p>
{% endfor %}
{% if total_count > notifications | length %}
<p style="margin: 12px 0 0;">{{ ngettext("And %(num)d more.", "And %(num)d more.", total_count - notifications | length) }}</p>
{% endif %}
<p style="margin: 24px 0 0;"><a href="{{ inbox_url }}" style="display: inline-block; padding: 12px 24px; background: #4f46e5; border-radius: 24px; color: #ffffff; font-weight: 600; text-decoration: none;">{{ _("Open Countersign") }}</a></p>
{% endblock %}
{% block footer %}{{ _("You can choose which notifications are emailed under Settings > Notifications in the app.") }}{% endblock %}
