{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% import "macros/moderation.html" as moderation with context %}
{% set path = "/teams/" ~ team.id %}
{% set is_editable = team.is_ghost and not team.disbanded_at %}
{% block header %}
{% call ui.heading(team.name, team.region.name, ("Teams", "/teams"), ui.pill(team | team_status)) %}
  {{ moderation.visibility_button("team", team) }}
  {% if members | selectattr("id", "eq", team.captain_id) | selectattr("suspended_at") | list %}
    {{ forms.dialog(path ~ "/replace-captain", "Replace captain", "Replace the suspended captain?", "The longest-serving member who isn't suspended becomes captain, and is told.") }}
  {% endif %}
  {% if is_editable %}
    {% call forms.dialog(path ~ "/edit", "Edit", "Edit ghost team", submit="Save team") %}{% include "teams/inputs.html" %}{% endcall %}
    {% call forms.dialog(path ~ "/hand-over", "Hand over", "Hand over to a real captain", "Ask the player first. They take over the team with its tournaments and results, and the contact is erased. You can't undo this.", class="btn-primary") %}
      {{ forms.input("captain", "Username or email") }}
    {% endcall %}
  {% endif %}
{% endcall %}
{% endblock %}
{% block content %}
<div class="with-aside">
  {% call ui.card("Matches") %}
    {% for match in matches %}{{ shared.match_item(match) }}{% else %}{{ ui.empty("futbol", "No matches yet", "Once the team's tournament starts, open a match here to enter its result.") }}{% endfor %}
  {% endcall %}
  <div class="stack">
    {% if team.is_ghost %}{{ ui.facts_card("For admins only", {"Contact": team.contact or "None"}) }}{% endif %}
    {% set entry_button %}
      {% if is_editable and open_tournaments %}
        {% call forms.dialog(path ~ "/enter", "Enter", "Enter a tournament", "Only tournaments that haven't started are listed.", "Enter team", "btn-sm") %}
          {{ forms.select("tournamentId", "Tournament", open_tournaments) }}
        {% endcall %}
      {% endif %}
    {% endset %}
    {% call ui.card("Tournaments", entry_button) %}
      {% for tournament in tournaments %}
        {{ ui.item(tournament.name, tournament.format | label, "/tournaments/" ~ tournament.id, ui.icon("trophy"), ui.pill(tournament.status)) }}
      {% else %}
        {{ ui.empty("trophy", "Not in a tournament", "A team can enter one that hasn't started.") }}
      {% endfor %}
    {% endcall %}
    {% if members %}{% call ui.card("Players") %}
      {% for member in members %}{{ ui.item(member | user, "Suspended" if member.suspended_at else none, "/users/" ~ member.id, trailing=ui.pill("captain") if member.id == team.captain_id) }}{% endfor %}
    {% endcall %}{% endif %}
    {{ moderation.image_card("Crest", team.crest_id) }}
    {{ shared.history_card(audit_rows) }}
  </div>
</div>
{% endblock %}
