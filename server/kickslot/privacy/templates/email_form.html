{% extends "privacy/templates/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block body %}
<p>Deletion is immediate and can't be undone. We'll email you a code to confirm it's you.</p>
<form method="post" action="/delete-account">
  <label for="email">Your account's email</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  {% if error %}<p role="alert">{{ error }}</p>{% endif %}
  <button class="button">Send me a code</button>
</form>
<h2>What goes</h2>
<ul>{% for item in erased_items %}<li>{{ item }}</li>{% endfor %}</ul>
<h2>What stays, without your name</h2>
<ul>{% for item in kept_items %}<li>{{ item }}</li>{% endfor %}</ul>
{% endblock %}
