{% extends "page.html" %}
{% block header %}{{ ui.heading("Complexes", "Owners set these up in the app.") }}{% endblock %}
{% block content %}
{{ ui.toolbar({"": "All", "suspended": "Suspended"}, "Complex name") }}
{% call ui.card() %}
  {% call(complex) ui.table(["Complex", "Owner", "Phone", "Status"], rows, ui.empty("building", "No complex found", "Try another search or filter.")) %}
    <td>{{ ui.link("/complexes/" ~ complex.id, complex.name) }}<div class="detail">{{ complex.address }}</div></td>
    <td>{{ ui.user_link(users[complex.owner_id]) }}</td>
    <td>{{ complex.phone }}</td>
    <td>{{ ui.pill(complex | complex_status) }}</td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
