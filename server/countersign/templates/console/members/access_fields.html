{% call forms.choice_group(form.role) %}
{% for choice in form.role.choices %}
{% set role = choice.value %}
{{ forms.choice("radio", "role", role, choice.label, form.role.data == role, ROLE_DESCRIPTIONS[role], **{"data-permissions": DEFAULT_PERMISSIONS[role]|join(" "), "data-admin": "" if role in ADMIN_ROLES else none}) }}
{% endfor %}
{% endcall %}
<div class="admin-access">{% call ui.notice("info") %}Owners and admins always have every permission and every ad account.{% endcall %}</div>
<div class="limited-access form">
  {% if form.permissions %}
  {% call forms.choice_group(form.permissions, "choices side-by-side") %}
  {% for choice in form.permissions.choices %}{{ forms.choice("checkbox", "permissions", choice.value, choice.label, choice.value in (form.permissions.data or [])) }}{% endfor %}
  {% endcall %}
  {% endif %}
  {% include "console/account_selection.html" %}
</div>
