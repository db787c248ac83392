{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% import "matches/result.html" as results with context %}
{% set path = "/matches/" ~ match.id %}
{% set is_disputed = match.result_status == "disputed" %}
{% set is_open_fixture = tournament and rules.can_change and match.home_team and match.away_team %}
{% set result_path = path ~ "/decision" if is_disputed else path ~ "/result" if is_open_fixture and status == "finished" else none %}
{% block header %}
{% set parent = (tournament.name, "/tournaments/" ~ tournament.id) if tournament else ("Disputes", "/matches") %}
{% call ui.heading(match | fixture_title, shared.describe_schedule(match), parent, ui.pill(status if match.result_status == "none" else match.result_status)) %}
  {% if is_open_fixture %}
    {% call forms.dialog(path ~ "/walkover", "Walkover", "Award a walkover", "The team that came wins 3–0, with no scorers. If neither came, both lose.", "Award walkover") %}
      {{ forms.select("absence", "Who was absent", [("home", match.home_team.name), ("away", match.away_team.name), ("both", "Both teams")]) }}
    {% endcall %}
    {% if match.result_status == "none" %}
      {% if match.start %}{{ forms.dialog(path ~ "/postpone", "Postpone", "Postpone this match?", "It loses its time and its reserved slot, and the players are told.") }}{% endif %}
      {% call forms.dialog(path ~ "/schedule", "Set time and venue", "Set time and venue", "Times are in " ~ tournament.region.time_zone ~ ". This reserves no field. Use a past time for a match that was played.", "Save", "btn-primary" if not match.start) %}
        {% set start = match.start and match.start | local(tournament.region.time_zone) %}
        {{ forms.input("date", "Date", start and start.date(), is_half=true, type="date") }}
        {{ forms.input("time", "Time", start and start.strftime("%H:%M"), is_half=true, type="time") }}
        {{ forms.input("venueName", "Venue", match.venue_name, is_half=true) }}
        {{ forms.input("durationMinutes", "Minutes", duration_minutes if start else 60, is_half=true, inputmode="numeric") }}
      {% endcall %}
    {% endif %}
  {% endif %}
{% endcall %}
{% endblock %}
{% block content %}
<div class="stack">
  {% if reports %}
    <div class="columns">{% for report in reports %}{{ results.version_card(report, result_path) }}{% endfor %}</div>
  {% elif result %}
    {% call ui.card() %}<div class="card-body">{{ results.scoreboard(result) }}</div>{{ results.highlights(result) }}{% endcall %}
  {% elif not result_path %}
    {% call ui.card() %}{{ ui.empty("futbol", "No result", "This match won't be played." if status == "cancelled" else "A result can be entered once the match has a time and has ended.") }}{% endcall %}
  {% endif %}
  {% if result_path %}
    {% call ui.card("Or decide another score" if reports else "Correct the result" if result else "Enter the result") %}
      {{ results.result_form(result_path, "Decide this score" if is_disputed else "Save result") }}
    {% endcall %}
  {% endif %}
  {{ shared.history_card(audit_rows) }}
</div>
{% endblock %}
