{% extends "teams/templates/invite.html" %}
{% block title %}Play with {{ booker_name }}{% endblock %}
{% block summary %}{{ match_description }}{% endblock %}
