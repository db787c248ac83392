{% extends "page.html" %}
{% block header %}{{ ui.heading("Users", "Players, owners and admins.") }}{% endblock %}
{% block content %}
{{ ui.toolbar({"": "All", "owners": "Owners", "admins": "Admins", "suspended": "Suspended"}, "Name, username or email") }}
{% call ui.card() %}
  {% call(user) ui.table(["User", "Email", "Role", "Region", "Status"], rows, ui.empty("user", "No user found", "Try another search or filter.")) %}
    <td>{{ ui.user_link(user) }}{% if user.username %}<div class="detail">@{{ user.username }}</div>{% endif %}</td>
    <td>{{ user.email }}</td>
    <td>{{ user.role | label }}</td>
    <td>{{ user.region.name if user.region else "None" }}</td>
    <td>{{ ui.pill(user | user_status) }}</td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
