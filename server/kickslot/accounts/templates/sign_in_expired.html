{% extends "core/templates/page.html" %}
{% block title %}This sign-in has expired{% endblock %}
{% block content %}<p>Close this page and try again from the app.</p>{% endblock %}
