{% extends "core/templates/page.html" %}
{% block title %}Join {{ team_name }}{% endblock %}
{% block content %}
<p>{% block invitation %}You're invited to play for {{ team_name }}.{% endblock %}</p>
<a class="button" href="kickslot://{% block app_path %}join/{{ code }}{% endblock %}">Open Kickslot</a>
<h2>New to Kickslot?</h2>
<p>Install the app and sign up. Then open this link again, or go to Teams, tap “Join with a code” and enter:</p>
<p style="font-size: min(34px, 7vw); font-weight: 800; letter-spacing: 4px; text-align: center; user-select: all">{{ code }}</p>
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it on the App Store</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
{% endblock %}
