{% set deduction_button %}
  {% if is_running %}
    {% call forms.dialog(path ~ "/deductions", "Deduct points", "Deduct points", "Everyone sees the reason under the table.", class="btn-sm") %}
      {{ forms.select("teamId", "Team", tournament.standings | map(attribute="team") | list, is_half=true) }}
      {{ forms.input("points", "Points", is_half=true, inputmode="numeric") }}
      {{ forms.input("reason", "Reason") }}
    {% endcall %}
  {% endif %}
{% endset %}
{% call ui.card("Table", deduction_button) %}
  {% call(row) ui.table(["Team", ">Played", ">Won", ">Drawn", ">Lost", ">Goals", ">Points"], tournament.standings) %}
    <td><div class="d-flex align-items-center gap-3"><span class="number">{{ row.position }}</span>{{ ui.team_link(row.team) }}</div></td>
    {% for value in [row.match_count, row.win_count, row.draw_count, row.loss_count, row.goals_for ~ "–" ~ row.goals_against] %}<td class="number">{{ value }}</td>{% endfor %}
    <td class="number"><b>{{ row.points }}</b></td>
  {% endcall %}
  {% for deduction in tournament.deductions %}
  <div class="border-top">
    {{ ui.item(deduction.team.name ~ ", −" ~ deduction.points, deduction.reason, trailing=forms.button(path ~ "/deductions/" ~ deduction.id ~ "/delete", "Restore points") if is_running) }}
  </div>
  {% endfor %}
{% endcall %}
