{% extends "core/templates/page.html" %}
{% block content %}
<p>{% block summary %}{% endblock %}</p>
<a class="button" href="{{ app_url }}">Open Kickslot</a>
<h2>New to Kickslot?</h2>
{% block instructions %}<p>Install the app and sign up. Then open this link again.</p>{% endblock %}
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it on the App Store</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
{% endblock %}
