{% extends "console/base.html" %}
{% block body %}
{% set navigation = load_navigation() %}
{% set current = navigation.current %}
{% set user = g.device_session.user %}
<a class="skip-link" href="#main">Skip to content</a>
<div class="sidebar-layout">
  <header class="sidebar">
    {{ ui.brand() }}
    {% if current %}
    <details class="switcher">
      <summary aria-label="Switch organization: {{ current.organization.name }}">
        {{ ui.avatar(current.organization.name) }}
        {{ ui.row_text(current.organization.name, current.role|title) }}
        {{ ui.icon("chevrons-up-down") }}
      </summary>
      <div class="menu">
        {% for membership in navigation.memberships %}
        <a href="{{ url_for('console.overview.show_overview', org_id=membership.org_id) }}"{% if membership == current %} aria-current="true"{% endif %}>
          {{ ui.row_text(membership.organization.name, membership.role|title) }}
          {% if membership == current %}{{ ui.icon("check") }}{% endif %}
        </a>
        {% endfor %}
        <a href="{{ url_for('console.home.add_organization') }}">{{ ui.icon("plus") }}Create or join an organization</a>
      </div>
    </details>
    {% endif %}
    <nav aria-label="Sections">
      {% for section in navigation.sections %}
      <a href="{{ url_for(section.endpoint, org_id=current.org_id) }}"{% if request.blueprint == section.blueprint_name %} aria-current="page"{% endif %}>{{ ui.icon(section.icon) }}{{ section.label }}</a>
      {% else %}
      <a href="{{ url_for('console.home.add_organization') }}">{{ ui.icon("building-2") }}Get started</a>
      {% endfor %}
    </nav>
    <div class="profile">
      <a href="{{ url_for('console.profile.show_profile') }}" aria-label="Your account: {{ user.name }}">{{ ui.avatar(user.name) }}{{ ui.row_text(user.name, user.email) }}</a>
      {{ forms.post_button(ui.icon("log-out"), url_for("console.auth.sign_out"), "icon-button", "Sign out") }}
    </div>
  </header>
  <main id="main" class="stack {% block width %}{% endblock %}">
    {% if g.membership and g.membership.organization.write_stopped %}
    {% set organization = g.membership.organization %}
    {% call ui.notice("danger") %}<strong>Writes stopped {% if organization.stopped_by %}by {{ organization.stopped_by_reference.name or DELETED_USER_NAME }}{% else %}after a database restore{% endif %}</strong> {{ organization.stopped_at|relative_time }}. Ads keep running. An owner or admin can lift the stop in the app.{% endcall %}
    {% endif %}
    {% if g.is_administration_blocked %}
    {% call ui.notice("warning") %}You can read everything, but change nothing until you <a href="{{ url_for('console.device_confirmation.confirm_browser', next=request.full_path.rstrip('?')) }}">confirm this browser</a> with an emailed code.{% endcall %}
    {% endif %}
    {{ ui.flashed_notices() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
