{% extends "console/card_layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block description %}{{ message }}{% endblock %}
{% block content %}<a class="button primary-solid" href="{{ url_for('console.home.show_home') }}">Go to the console</a>{% endblock %}
