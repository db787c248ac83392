{% extends "page.html" %}
{% block header %}
{% call ui.heading("Teams", "A ghost team stands in for players who don't use the app.") %}
  {% call forms.dialog("/teams/create", "New ghost team", "New ghost team", submit="Create team", class="btn-primary") %}{% include "teams/inputs.html" %}{% endcall %}
{% endcall %}
{% endblock %}
{% block content %}
{{ ui.toolbar({"": "Ghost teams", "all": "All teams", "hidden": "Hidden"}, "Team name") }}
{% call ui.card() %}
  {% call(row) ui.table(["Team", "Region", "Contact", ">Players", "Status"], rows, ui.empty("shield-halved", "No team found", "Try another search or filter, or create a ghost team.")) %}
    <td>{{ ui.team_link(row) }}</td>
    <td>{{ row.region.name }}</td>
    <td>{{ row.contact or "" }}</td>
    <td class="number">{{ row.member_count }}</td>
    <td>{{ ui.pill(row | team_status) }}</td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
