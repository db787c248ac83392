{% extends "privacy/templates/base.html" %}
{% block title %}Check your email{% endblock %}
{% block body %}
<p>We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes.</p>
<form method="post" action="/delete-account/confirmation">
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
  {% if error %}<p role="alert">{{ error }}</p>{% endif %}
  <button class="button danger">Delete my account for good</button>
</form>
<p><a href="/delete-account">Ask for a new code</a></p>
{% endblock %}
