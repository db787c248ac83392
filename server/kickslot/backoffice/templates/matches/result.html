{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set STATISTICS = {"goals": "Goals", "assists": "Assists", "yellow": "Yellow", "red": "Red", "minutes": "Minutes"} %}

{% macro scoreboard(version) %}
<div class="scoreboard">
  <span>{{ match.home_team.name }}</span>
  <strong>{{ version.home_score }}–{{ version.away_score }}
    {% if version.home_shootout_score is not none %}<div class="detail">{{ version.home_shootout_score }}–{{ version.away_shootout_score }} on penalties</div>{% endif %}
  </strong>
  <span>{{ match.away_team.name }}</span>
</div>
{% endmacro %}

{# The players of `version` who scored, assisted or were booked. #}
{% macro highlights(version) %}
{% for player in players | sort(attribute="side", reverse=true) %}
  {% for stat in version.players if stat.user_id == player.user.id and (stat.goals or stat.assists or stat.yellow or stat.red) %}
  <div class="item py-2">
    <span class="item-text">{{ player.user | user }} <span class="detail ms-1">{{ match[player.side ~ "_team"].name }}</span></span>
    {% for name in STATISTICS if name != "minutes" and stat[name] %}<span class="pill tone-muted">{{ stat[name] }} {{ name.removesuffix("s") if stat[name] == 1 else name }}</span>{% endfor %}
  </div>
  {% endfor %}
{% endfor %}
{% endmacro %}

{# Its form posts the version as shown, so an edit by a captain cannot slip in. #}
{% macro version_card(report, path) %}
{% set version = report.result %}
{% call ui.card(match[report.side ~ "_team"].name ~ " say") %}
  <div class="card-body flex-grow-0">
    {{ scoreboard(version) }}
    <div class="detail text-center">{{ "Disputed" if report.reason else "Reported" }} by {{ ui.user_link(users[report.reporter_id]) }} {{ report.created_at | age(now) }}</div>
    {% if report.reason %}<p class="user-text text-center mt-3 mb-0">“{{ report.reason }}”</p>{% endif %}
  </div>
  {{ highlights(version) }}
  {% if path %}
  <div class="card-footer mt-auto">
    {% call forms.form(path, version.model_dump(by_alias=true, exclude_none=true, exclude={"players": true})) %}
      {% for stat in version.players %}{% for name in STATISTICS %}<input type="hidden" name="player.{{ stat.user_id }}.{{ name }}" value="{{ stat[name] }}" />{% endfor %}{% endfor %}
      <button class="btn btn-primary w-100" type="submit">Confirm {{ version | score }}</button>
    {% endcall %}
  </div>
  {% endif %}
{% endcall %}
{% endmacro %}

{% macro statistics_table(side) %}
<table class="table statistics mt-3 mb-0">
  <thead><tr><th>Player</th>{% for label in STATISTICS.values() %}<th class="number">{{ label }}</th>{% endfor %}</tr></thead>
  <tbody>
    {% for player in players if player.side == side %}
    {% set stat = (result.players if result else []) | selectattr("user_id", "eq", player.user.id) | first %}
    <tr>
      <td>{{ player.user | user }}</td>
      {% for name, label in STATISTICS.items() %}
      <td><input class="form-control" inputmode="numeric" name="player.{{ player.user.id }}.{{ name }}" value="{{ stat[name] if stat and (stat[name] or name == 'minutes') }}" aria-label="{{ label }}, {{ player.user | user }}" /></td>
      {% endfor %}
    </tr>
    {% else %}
    <tr><td class="detail py-3" colspan="6">This team has no players in the app.</td></tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{% macro result_form(path, submit) %}
{% call forms.form(path) %}
  <div class="card-body columns">
    {% for side in ["home", "away"] %}
    {% set team = match[side ~ "_team"] %}
    <div class="table-responsive p-1">
      <div class="fields">
        {{ forms.input(side ~ "Score", "Score of " ~ team.name, result and result[side ~ "_score"], is_half=rules.needs_shootout_on_draw, inputmode="numeric") }}
        {% if rules.needs_shootout_on_draw %}{{ forms.input(side ~ "ShootoutScore", "Penalties, if drawn", result and result[side ~ "_shootout_score"], is_half=true, inputmode="numeric") }}{% endif %}
      </div>
      {{ statistics_table(side) }}
    </div>
    {% endfor %}
  </div>
  <div class="card-footer">
    <div class="actions justify-content-between"><span class="detail">Leave a row empty for someone who didn't play.</span><button class="btn btn-primary" type="submit">{{ submit }}</button></div>
    <div data-errors></div>
  </div>
{% endcall %}
{% endmacro %}
