{% extends "core/templates/page.html" %}
{% block title %}This invitation no longer works{% endblock %}
{% block content %}
<p>Ask the team's captain for a new link.</p>
{% endblock %}
