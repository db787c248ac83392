{% set add_button %}
  {% if tournament.status == "draft" %}
    {% call forms.dialog(path ~ "/ghost-teams", "Add ghost team", "Add a ghost team", "To enter one that already exists, open it under Teams.", "Add team", "btn-sm") %}
      {{ forms.input("name", "Name") }}{{ forms.input("contact", "Contact", hint="Only admins see it.") }}
    {% endcall %}
  {% endif %}
{% endset %}
{% call ui.card("Teams", add_button) %}
  {% for entry in tournament.entries %}
    {% set entry_path = path ~ "/entries/" ~ entry.team.id %}
    {% set buttons %}
      {% if entry.status != "admitted" %}{{ ui.pill(entry.status) }}{% endif %}
      {% if entry.status == "requested" %}
        {{ forms.button(entry_path ~ "/remove", "Decline") }}{{ forms.button(entry_path ~ "/admit", "Admit", class="btn-sm btn-primary") }}
      {% elif tournament.status == "draft" %}
        {% call forms.dialog(entry_path ~ "/seed", "Change seed", "Seed of " ~ entry.team.name, "1 is the top seed. In a knockout, byes go to the top seeds.", "Save seed", "btn-sm") %}{{ forms.input("seed", "Seed", entry.seed, inputmode="numeric") }}{% endcall %}
        {{ forms.dialog(entry_path ~ "/remove", "Remove", "Remove " ~ entry.team.name ~ "?", "The team loses its place, and its captain is told.", "Remove team", "btn-sm", is_destructive=true) }}
      {% elif is_running and entry.status == "admitted" %}
        {{ forms.dialog(entry_path ~ "/withdraw", "Withdraw", "Withdraw " ~ entry.team.name ~ "?", "In a league, its results leave the table. In a knockout, its opponent goes through. You can't undo this.", "Withdraw team", "btn-sm", is_destructive=true) }}
      {% endif %}
    {% endset %}
    {{ ui.item(ui.link("/teams/" ~ entry.team.id, entry.team.name), ["Seed " ~ entry.seed if entry.seed, "Ghost team" if entry.team.is_ghost] | select | join(" · "), none, ui.crest(entry.team), buttons) }}
  {% else %}
    {{ ui.empty("shield-halved", "No teams yet", "Captains ask to enter in the app. You can also add ghost teams.") }}
  {% endfor %}
{% endcall %}
