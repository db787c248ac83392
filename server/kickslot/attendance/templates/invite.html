{% extends "teams/templates/invite.html" %}
{% block title %}Play with {{ booker_name }}{% endblock %}
{% block invitation %}{{ match_description }}{% endblock %}
{% block app_path %}play/{{ code }}{% endblock %}
