{% extends "console/sidebar_layout.html" %}
{% block title %}Invite people{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "Each invitation works once, only for its address, for " ~ lifetime_days ~ " days.", "Members", url_for(".show_members")) }}
{% call forms.post_form(form, class="card form") %}
{{ forms.field(form.emails, rows=3, autocapitalize="none", spellcheck="false", placeholder="dana@agency.com, Sam Lee <sam@agency.com>") }}
{% include "console/members/access_fields.html" %}
{{ forms.form_actions("Send invitations", url_for(".show_members")) }}
{% endcall %}
{% endblock %}
