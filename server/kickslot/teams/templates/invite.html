{% extends "app_links/templates/base.html" %}
{% block title %}Join {{ team_name }}{% endblock %}
{% block summary %}You're invited to play for {{ team_name }}.{% endblock %}
{% block instructions %}
<p>Install the app and sign up. Then open this link again, or go to Teams, tap “Join with a code” and enter:</p>
<p class="code">{{ code }}</p>
{% endblock %}
