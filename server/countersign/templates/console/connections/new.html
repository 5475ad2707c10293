{% extends "console/sidebar_layout.html" %}
{% block title %}Connect a business manager{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "Collect four values at Meta, which calls a business manager a “business portfolio”. You must be its admin.", "Connections", url_for(".show_connections")) }}
<div class="columns">
  <ol class="card instructions" aria-label="Steps at Meta">
    <li>
      <h2>Find the business manager ID</h2>
      <p>Open <a href="https://business.facebook.com/settings" target="_blank" rel="noreferrer">Meta’s business settings</a>, choose your business and open <b>Business info</b>. Copy the <b>Business portfolio ID</b>.</p>
    </li>
    <li>
      <h2>Create a Meta app</h2>
      <p>In <a href="https://developers.facebook.com/apps" target="_blank" rel="noreferrer">Meta for Developers</a>, choose <b>Create app</b>, pick the <b>Marketing API</b> use case for managing ads, and attach the app to your business. In <b>App settings</b> › <b>Basic</b>, copy the <b>App ID</b> and <b>App secret</b>.</p>
    </li>
    <li>
      <h2>Publish the app</h2>
      <p>Add a <b>Privacy policy URL</b> in <b>App settings</b> › <b>Basic</b>, then open <b>Publish</b> and publish the app. An app in development mode can read and edit campaigns, but Meta refuses every new ad with error 1885183.</p>
    </li>
    <li>
      <h2>Add a system user</h2>
      <p>In business settings, open <b>Users</b> › <b>System users</b> and choose <b>Add</b>. Name it Countersign, with the <b>Employee</b> role.</p>
    </li>
    <li>
      <h2>Give it your assets</h2>
      <p>Choose <b>Assign assets</b>. Add the app, and each ad account with <b>Manage campaigns</b>. To create new campaigns, also add the Pages and datasets that the ads use.</p>
    </li>
    <li>
      <h2>Generate its token</h2>
      {% include "console/connections/token_step.html" %}
    </li>
  </ol>
  <section class="card stack sticky">
    <h2>Credentials</h2>
    {% call forms.post_form(form) %}
    {{ forms.field(form.business_id, inputmode="numeric", autocomplete="off") }}
    {{ forms.field(form.app_id, inputmode="numeric", autocomplete="off") }}
    {{ forms.field(form.app_secret, class="masked", autocomplete="off", spellcheck="false") }}
    {{ forms.field(form.access_token, class="masked", autocomplete="off", spellcheck="false") }}
    <button class="button primary-solid" data-busy-label="Checking with Meta…">Check and connect</button>
    <p class="field-hint">{{ ui.icon("lock") }}The token and secret are checked with Meta, stored encrypted and never shown again.</p>
    {% endcall %}
  </section>
</div>
{% endblock %}
