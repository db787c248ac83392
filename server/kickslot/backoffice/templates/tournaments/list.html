{% extends "page.html" %}
{% block header %}
{% call ui.heading("Tournaments", "You can do all that an organiser can, in any tournament.") %}
  {% call forms.dialog("/tournaments/create", "New tournament", "New tournament", submit="Create tournament", class="btn-primary") %}{% include "tournaments/inputs.html" %}{% endcall %}
{% endcall %}
{% endblock %}
{% block content %}
{{ ui.toolbar(search_label="Tournament name") }}
{% call ui.card() %}
  {% call(row) ui.table(["Tournament", "Format", ">Teams", ">Entry requests", "Status"], rows, ui.empty("trophy", "No tournament found", "Try another search, or create one.")) %}
    <td>{{ ui.link("/tournaments/" ~ row.id, row.name) }}<div class="detail">{{ row.region_name }}</div></td>
    <td>{{ row.format | label }}</td>
    <td class="number">{{ row.team_count }} of {{ row.max_team_count }}</td>
    <td class="number">{{ row.request_count }}</td>
    <td>{{ ui.pill(row.status) }}</td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
