{% extends "console/sidebar_layout.html" %}
{% block title %}Audit log{% endblock %}
{% block content %}
{% set filters = form.get_query_arguments() %}
{% call ui.page_header("Audit log", ("Every change in the organization" if g.membership.is_admin else "Every change in your ad accounts") ~ ", newest first. Times are in " ~ get_viewer_timezone().key|replace("_", " ") ~ ".") %}
{% if page and page.items %}<a class="button" href="{{ url_for('.export_audit_log', **filters) }}">{{ ui.icon("download") }}Export CSV</a>{% endif %}
{% endcall %}
<form class="card filters" action="{{ url_for('.show_audit_log') }}" aria-label="Filters">
  {% for field in form %}{{ forms.field(field) }}{% endfor %}
  <button class="button">Filter</button>
</form>
<section class="card flush">
  {% if page and page.items %}{{ lists.audit_rows(page.items) }}
  {% elif filters or not page %}
  {% call ui.empty_state("search", "No matching events", "Try a longer period, or fewer filters.") %}<a class="button" href="{{ url_for('.show_audit_log') }}">Clear filters</a>{% endcall %}
  {% else %}{{ ui.empty_state("scroll-text", "Nothing has happened yet", "Proposals, decisions and applied changes will be listed here.") }}{% endif %}
</section>
{% if page and page.items %}
<nav class="actions pagination" aria-label="Pages">
  {% if filters %}<a class="button quiet" href="{{ url_for('.show_audit_log') }}">Clear filters</a>{% endif %}
  {% if not is_first_page %}<a class="button" href="{{ url_for('.show_audit_log', **filters) }}">{{ ui.icon("chevron-left") }}Newest</a>{% endif %}
  {% if page.next_cursor %}<a class="button" rel="next" href="{{ url_for('.show_audit_log', cursor=page.next_cursor, **filters) }}">Older{{ ui.icon("chevron-right") }}</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
