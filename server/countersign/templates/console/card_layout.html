{# One centred card, for pages without the sidebar. #}
{% extends "console/base.html" %}
{% block body %}
<div class="card-layout">
  <header>{{ ui.brand() }}</header>
  <main class="card stack">
    <div class="card-heading">
      <h1>{{ self.title() }}</h1>
      <p class="secondary">{% block description %}{% endblock %}</p>
    </div>
    {{ ui.flashed_notices() }}
    {% block content %}{% endblock %}
  </main>
  <footer class="secondary">{% block footer %}{% endblock %}</footer>
</div>
{% endblock %}
