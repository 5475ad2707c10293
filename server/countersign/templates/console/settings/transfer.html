{% extends "console/sidebar_layout.html" %}
{% block title %}Transfer ownership{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "You become an admin, and only an owner can make you an owner again.", "Settings", url_for(".show_settings")) }}
{% if users %}
{% call forms.post_form(form, class="card form") %}
{% call forms.choice_group(form.user_id) %}
{% for user in users %}{{ forms.choice("radio", "user_id", user.id, user.name, false, user.email) }}{% endfor %}
{% endcall %}
{{ forms.form_actions("Transfer ownership", url_for(".show_settings"), "danger-solid") }}
{% endcall %}
{% else %}
<div class="card">
  {% call ui.empty_state("users", "You are the only member", "Invite the new owner first. You can transfer ownership once they have joined.") %}
  <a class="button primary-solid" href="{{ url_for('console.members.add_invitations') }}">Invite people</a>
  {% endcall %}
</div>
{% endif %}
{% endblock %}
