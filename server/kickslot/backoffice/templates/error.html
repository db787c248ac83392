{% extends "base.html" %}
{% import "macros/ui.html" as ui with context %}
{% block body %}
<main class="standalone">
  <div class="card">
    {{ ui.brand() }}
    <h1>{{ "Nothing here" if error.status_code == 404 else "That didn't work" }}</h1>
    <p>{{ error.message }}</p>
    <a class="btn btn-primary" href="/admin/">Back to the overview</a>
  </div>
</main>
{% endblock %}
