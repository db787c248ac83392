{% extends "page.html" %}
{% block header %}{{ ui.heading("Reports", "What users have reported in the app. Open ones are listed oldest first.") }}{% endblock %}
{% block content %}
{{ ui.toolbar({"": "Open", "upheld": "Upheld", "dismissed": "Dismissed"}) }}
{% call ui.card() %}
  {% call(report) ui.table(["Reported", "Reason", "By or about", "When", ""], rows, ui.empty("check", "No reports here", "Users can report a message, a player, a team or a banner.")) %}
    {% set target = targets[report.target_id] %}
    {% set name = "No longer exists" if not target else target | user if report.target_kind == "player" else target.text or target.name or target.headline %}
    <td>{{ ui.link("/reports/" ~ report.id, name | truncate(80)) }}<div class="detail">{{ report.target_kind | label }}</div></td>
    <td>{{ report.reason | label }}</td>
    <td>{{ ui.user_link(users[report.reported_user_id]) }}</td>
    <td class="text-nowrap">{{ report.created_at | age(now) }}</td>
    <td><div class="actions"><a class="btn btn-sm" href="/admin/reports/{{ report.id }}">Review</a></div></td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
