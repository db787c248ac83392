{% extends "privacy/templates/base.html" %}
{% block title %}Settle these first{% endblock %}
{% block body %}
<p>Your account hasn't been deleted, because other people are counting on these:</p>
<ul>
  {% for blocker in preview.blockers %}
  <li><strong>{{ blocker.title }}</strong><br />{{ blocker.instruction }}</li>
  {% endfor %}
</ul>
{% if preview.blocker_count > preview.blockers | length %}
<p>And {{ preview.blocker_count - preview.blockers | length }} more.</p>
{% endif %}
<p>Settle them in the app, then come back. If you can't use the app, we can help.</p>
<a class="button" href="{{ support_url }}">Contact support</a>
{% endblock %}
