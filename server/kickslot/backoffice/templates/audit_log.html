{% extends "page.html" %}
{% block header %}{{ ui.heading("Audit log", "Every admin action, newest first. Nobody can edit it here.") }}{% endblock %}
{% block content %}
{% call ui.card() %}
  {% call(row) ui.table(["When", "Admin", "Action", "Subject"], rows, ui.empty("clock-rotate-left", "Nothing yet", "Each action that an admin takes is listed here.")) %}
    <td class="text-nowrap">{{ row.entry.created_at | time }}</td>
    <td>{{ ui.user_link(row.entry.admin, "Server command") }}</td>
    <td>{{ row.entry.summary }}</td>
    <td>
      {% if row.target_url %}<a href="{{ row.target_url }}">{{ row.target_name }}</a>{% else %}{{ row.target_name }}{% endif %}
      {% if row.related_name %}<div class="detail">{{ row.related_name }}</div>{% endif %}
    </td>
  {% endcall %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
