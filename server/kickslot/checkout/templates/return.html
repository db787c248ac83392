{% extends "core/templates/page.html" %}
{% block title %}Back to Kickslot{% endblock %}
{% block content %}
<p>You can close this page. Kickslot shows the result as soon as the payment processor confirms it.</p>
<a class="button" href="kickslot://processor/return">Open Kickslot</a>
{% endblock %}
