{% extends "teams/templates/invite.html" %}
{% block title %}Play with {{ booker_name }}{% endblock %}
{% block invitation %}{{ match_description }}{% endblock %}
{% block app_path %}play/{{ code }}{% endblock %}
{% block instructions %}
<p>Install the app, then open this link again. The invitation waits while you sign up.</p>
{% endblock %}
