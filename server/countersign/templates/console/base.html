{% import "console/macros/ui.html" as ui %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Countersign</title>
  <link rel="icon" href="{{ url_for('console.static', filename='mark.svg') }}">
  {% for name in ("theme", "layout", "components", "forms") %}
  <link rel="stylesheet" href="{{ url_for('console.static', filename=name ~ '.css') }}">
  {% endfor %}
  {% block head %}{% endblock %}
  <script type="module" src="{{ url_for('console.static', filename='console.js') }}"></script>
</head>
<body>{% block body %}{% endblock %}</body>
</html>
