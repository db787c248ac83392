{% set current = tournament or {"format": "league", "tie_break": "goal_difference", "max_team_count": 8, "status": "draft"} %}
{{ forms.input("name", "Name", current.name) }}
{% if not tournament %}{{ forms.select("regionId", "Region", regions) }}{% endif %}
{% if current.status == "draft" %}
  {{ forms.select("format", "Format", ["league", "knockout"], current.format, true) }}
  {{ forms.input("maxTeamCount", "Most teams", current.max_team_count, is_half=true, inputmode="numeric") }}
  {{ forms.select("isDoubleRoundRobin", "In a league, teams meet", [("false", "Once"), ("true", "Home and away")], "true" if current.is_double_round_robin else "false", true) }}
  {{ forms.select("tieBreak", "Tie-break", ["goal_difference", "head_to_head"], current.tie_break, true) }}
{% endif %}
{{ forms.textarea("description", "Description", current.description) }}
