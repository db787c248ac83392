{% extends "privacy/templates/base.html" %}
{% block title %}Your account is deleted{% endblock %}
{% block body %}
<p>Kickslot no longer has an account with that email. You're welcome back any time.</p>
{% endblock %}
