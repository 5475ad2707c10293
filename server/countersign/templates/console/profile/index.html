{% extends "console/sidebar_layout.html" %}
{% block title %}Your account{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{{ ui.page_header("Your account", g.device_session.user.email) }}
{% call forms.post_form(form, class="card form") %}
{{ forms.field(form.name, autocomplete="name") }}
{{ forms.form_actions("Save name") }}
{% endcall %}
<section class="card flush">
  <div class="card-title">
    <h2>Devices</h2>
    {% if devices|length > 1 %}
    {% call forms.confirm_button("sign-out-others", "Sign out others", "Sign out your other devices?", url_for(".post_sign_out_others"), "button") %}
    Only this browser stays signed in.
    {% endcall %}
    {% endif %}
  </div>
  <ul class="rows">
    {% for device in devices %}
    {% set is_current = device == g.device_session %}
    <li class="row">
      {{ ui.tinted_icon("globe" if device.platform == "web" else "smartphone", "success" if is_current else "neutral") }}
      {{ ui.row_text(device.device_name, "Active now" if is_current else "Last active " ~ device.last_seen_at|relative_time) }}
      {% if is_current %}{{ ui.badge("This browser", "success") }}
      {% else %}{{ forms.post_button("Sign out", url_for(".post_sign_out_device", device_id=device.id), "button quiet", "Sign out " ~ device.device_name) }}{% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
<ul class="card flush rows">
  <li class="row wrapping">
    {{ ui.row_text("Password", "Changing it signs out your other devices.") }}
    <a class="button" href="{{ url_for('.edit_password') }}">Change password</a>
  </li>
  <li class="row wrapping">
    {{ ui.row_text("Delete your account", "Removes your personal data from every organization.") }}
    <a class="button danger-outline" href="{{ url_for('.confirm_deletion') }}">Delete account</a>
  </li>
</ul>
{% endblock %}
