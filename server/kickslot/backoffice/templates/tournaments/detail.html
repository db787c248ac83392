{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% import "macros/moderation.html" as moderation with context %}
{% set path = "/tournaments/" ~ tournament.id %}
{% set is_running = tournament.status == "running" %}
{% block header %}
{% call ui.heading(tournament.name, tournament.format | label ~ " · " ~ tournament.region_name, ("Tournaments", "/tournaments"), ui.pill(tournament.status)) %}
  {% call forms.dialog(path ~ "/edit", "Edit", "Edit tournament", submit="Save tournament") %}{% include "tournaments/inputs.html" %}{% endcall %}
  {% if tournament.status == "draft" %}
    {{ forms.dialog(path ~ "/delete", "Delete", "Delete this tournament?", "The captains who entered are told. You can't undo this.", "Delete tournament", is_destructive=true) }}
    {{ forms.dialog(path ~ "/start", "Generate fixtures", "Start the tournament?", "Entry closes, open requests are declined, and the rules can no longer change.", class="btn-primary") }}
  {% elif is_running %}
    {{ forms.dialog(path ~ "/finish", "Finish", "Finish the tournament?", "Results can no longer change, and the players see the celebration.", "Finish tournament", "btn-primary" if not tournament.pending_fixture_count) }}
  {% endif %}
{% endcall %}
{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    {% if fixtures %}{% include "tournaments/round.html" %}{% endif %}
    {% if tournament.status != "draft" and tournament.standings %}{% include "tournaments/standings.html" %}{% endif %}
    {% include "tournaments/entries.html" %}
  </div>
  <div class="stack">
    {{ ui.facts_card("Details", {
      "Organiser": ui.user_link(organiser),
      "Teams": tournament.team_count ~ " of " ~ tournament.max_team_count,
      "Tie-break": tournament.tie_break | label if tournament.format == "league",
      "Matches to play": tournament.pending_fixture_count,
      "Champion": tournament.champions | join(" and ", "name"),
    }) }}
    {% for name in ["cover", "banner"] %}
      {% set image = tournament[name] %}
      {% set buttons %}
        {% if image %}{{ moderation.remove_image_button(image.id, "Remove") }}{% endif %}
        {% call forms.dialog(path ~ "/images", "Upload", "Upload a " ~ name, "JPEG, PNG, WebP or HEIC, up to 15 MB.", "Save " ~ name, "btn-sm", {"column": name ~ "_id"}, enctype="multipart/form-data") %}
          {{ forms.input("file", "Picture", type="file", accept="image/*") }}
        {% endcall %}
      {% endset %}
      {% call ui.card(name | label, buttons) %}
        <div class="card-body">{% if image %}<img class="picture" src="{{ image.listUrl }}" alt="The {{ name }}" />{% else %}<span class="detail">None yet. The app shows {{ "the cover" if tournament.cover else "the banner" if tournament.banner else "a pitch illustration" }} instead.</span>{% endif %}</div>
      {% endcall %}
    {% endfor %}
    {{ shared.history_card(audit_rows) }}
  </div>
</div>
{% endblock %}
