{% extends "core/templates/page.html" %}
{% block title %}This invitation no longer works{% endblock %}
{% block content %}
<p>Ask whoever sent it for a new link.</p>
{% endblock %}
