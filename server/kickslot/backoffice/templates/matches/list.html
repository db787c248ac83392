{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% block header %}{{ ui.heading("Disputes", "Results that two captains disagree on. They don't count until they are decided.") }}{% endblock %}
{% block content %}
{% call ui.card() %}
  {% for match in rows %}{{ shared.match_item(match) }}{% else %}{{ ui.empty("check", "No disputes", "A result appears here when two captains disagree.") }}{% endfor %}
  {{ ui.pagination() }}
{% endcall %}
{% endblock %}
