{% extends "console/sidebar_layout.html" %}
{% block title %}Change password{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "Your other devices will be signed out.", "Your account", url_for(".show_profile")) }}
{% call forms.post_form(form, class="card form") %}
{{ forms.secret_field(form.current_password, "current-password") }}
{{ forms.secret_field(form.new_password, "new-password") }}
{{ forms.form_actions("Change password", url_for(".show_profile")) }}
{% endcall %}
{% endblock %}
