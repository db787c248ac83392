{% set round_buttons %}
  {% if is_running and fields %}
    {% call forms.dialog(path ~ "/schedule-round", "Reserve slots", "Reserve slots for round " ~ round_number, "Each match without a time gets a free slot on the organiser's fields.", class="btn-sm", values={"round": round_number}) %}
      {{ forms.input("date", "Date", tournament.today, is_half=true, type="date") }}
      {{ forms.input("startHour", "From hour (0–23)", 18, is_half=true, inputmode="numeric") }}
      <fieldset>
        <legend class="form-label">Fields</legend>
        {% for field in fields %}<label class="actions py-1"><input type="checkbox" name="fieldIds" value="{{ field.id }}" />{{ field.name }} <span class="detail">{{ field.complex.name }}</span></label>{% endfor %}
      </fieldset>
    {% endcall %}
  {% endif %}
  {% if round_number > 1 %}<a class="btn btn-sm" href="?round={{ round_number - 1 }}">Previous</a>{% endif %}
  {% if round_number < tournament.round_count %}<a class="btn btn-sm" href="?round={{ round_number + 1 }}">Next</a>{% endif %}
{% endset %}
{% call ui.card("Round " ~ round_number ~ " of " ~ tournament.round_count, round_buttons) %}
  {% for fixture in fixtures %}{{ shared.match_item(fixture.match) }}{% endfor %}
{% endcall %}
