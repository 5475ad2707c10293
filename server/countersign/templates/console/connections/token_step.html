<p>In <b>Users</b> › <b>System users</b>, select the system user and choose <b>Generate token</b>. Pick the app, set the expiry to <b>Never</b> if it is offered, and select these permissions:</p>
<p class="scopes">{% for scope in required_scopes %}<code>{{ scope }}</code> {% endfor %}</p>
<p>To create new campaigns from the app, also select:</p>
<p class="scopes">{% for scope in page_scopes %}<code>{{ scope }}</code> {% endfor %}</p>
<p>Copy the token at once: Meta shows it only one time.</p>
