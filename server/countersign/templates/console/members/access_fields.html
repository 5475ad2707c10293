{% call forms.choice_group(form.role) %}
{% for role, label in form.role.choices %}
{{ forms.choice("radio", "role", role, label, form.role.data == role, ROLE_DESCRIPTIONS[role], **{"data-permissions": DEFAULT_PERMISSIONS[role]|join(" "), "data-admin": "" if role in ADMIN_ROLES else none}) }}
{% endfor %}
{% endcall %}
<div class="admin-access">{% call ui.notice("info") %}Owners and admins always have every permission and every ad account.{% endcall %}</div>
<div class="limited-access form">
  {% if form.permissions %}
  {% call forms.choice_group(form.permissions, "choices side-by-side") %}
  {% for permission, label in form.permissions.choices %}{{ forms.choice("checkbox", "permissions", permission, label, permission in (form.permissions.data or [])) }}{% endfor %}
  {% endcall %}
  {% endif %}
  {% call forms.choice_group(form.account_access, "choices side-by-side") %}
  {{ forms.choice("radio", "account_access", "all", "All accounts", form.account_access.data == "all", "Including ones connected later.") }}
  {{ forms.choice("radio", "account_access", "selected", "Selected accounts", form.account_access.data == "selected", "The others stay hidden." if form.accounts else "Connect a business manager first.", disabled=none if form.accounts else "") }}
  {% endcall %}
  <div class="account-selection">
    {% call forms.choice_group(form.account_ids, "form") %}
    {% if form.accounts|length > 6 %}<input type="search" placeholder="Search accounts" aria-label="Search accounts" data-filter="account-choices">{% endif %}
    <div id="account-choices" class="choices scrolling">
      {% for account in form.accounts %}{{ forms.choice("checkbox", "account_ids", account.id, account.name, account.id in (form.account_ids.data or []), account.currency ~ " · " ~ account.external_id) }}{% endfor %}
    </div>
    {% endcall %}
  </div>
</div>
