{% call forms.choice_group(form.account_access, "choices side-by-side") %}
{{ forms.choice("radio", "account_access", "all", "All accounts", form.account_access.data == "all", "Including ones connected later.") }}
{{ forms.choice("radio", "account_access", "selected", "Selected accounts", form.account_access.data == "selected", "Only the ones that you choose." if form.accounts else "Connect a business manager first.", disabled=none if form.accounts else "") }}
{% endcall %}
<div class="account-selection">
  {% call forms.choice_group(form.account_ids, "form") %}
  {% if form.accounts|length > 6 %}<input type="search" placeholder="Search accounts" aria-label="Search accounts" data-filter="account-choices">{% endif %}
  <div id="account-choices" class="choices scrolling">
    {% for account in form.accounts %}{{ forms.choice("checkbox", "account_ids", account.id, account.name, account.id in (form.account_ids.data or []), account.currency ~ " · " ~ account.external_id) }}{% endfor %}
  </div>
  {% endcall %}
</div>
