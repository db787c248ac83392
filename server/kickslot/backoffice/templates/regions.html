{% extends "page.html" %}
{% macro region_inputs(region={}) %}
  {{ forms.input("name", "Name", region.name, is_half=true, placeholder="Madrid North") }}
  {{ forms.input("city", "City", region.city, is_half=true, placeholder="Madrid") }}
  {{ forms.input("lat", "Latitude", region.lat, is_half=true, placeholder="40.46") }}
  {{ forms.input("lng", "Longitude", region.lng, is_half=true, placeholder="-3.69") }}
  {{ forms.input("radiusKm", "Radius (km)", "%g" | format(region.radius_km or 10), is_half=true, inputmode="decimal") }}
  {{ forms.input("currency", "Currency", region.currency, is_half=true, list="currencies", placeholder="EUR") }}
  {{ forms.input("timeZone", "Time zone", region.time_zone, "Existing complexes keep their own time zone.", list="time-zones", placeholder="Europe/Madrid") }}
{% endmacro %}
{% block header %}
{% call ui.heading("Regions", "Where players and owners can sign up.") %}
  {% call forms.dialog("/regions/create", "New region", "New region", "A circle around a point. Its complexes charge in its currency.", "Create region", "btn-primary") %}{{ region_inputs() }}{% endcall %}
{% endcall %}
{% endblock %}
{% block content %}
{% call ui.card() %}
  {% call(region) ui.table(["Region", "Area", "Currency", "Time zone", ">Complexes", ""], regions, ui.empty("location-dot", "No regions yet", "Create the first one to open Kickslot for sign-up.")) %}
    <td><b>{{ region.name }}</b><div class="detail">{{ region.city }}</div></td>
    <td>{{ "%g" | format(region.radius_km) }} km<div class="detail">around {{ region.lat }}, {{ region.lng }}</div></td>
    <td>{{ region.currency }}<div class="detail">{{ currency_names[region.currency] }}</div></td>
    <td>{{ region.time_zone }}</td>
    <td class="number">{{ complex_counts.get(region.id, 0) }}</td>
    <td><div class="actions">{% call forms.dialog("/regions/" ~ region.id ~ "/edit", "Edit", "Edit " ~ region.name, submit="Save region", class="btn-sm") %}{{ region_inputs(region) }}{% endcall %}</div></td>
  {% endcall %}
{% endcall %}
<datalist id="currencies">{% for code, name in currency_names | dictsort %}<option value="{{ code }}">{{ name }}</option>{% endfor %}</datalist>
<datalist id="time-zones">{% for name in time_zones %}<option value="{{ name }}"></option>{% endfor %}</datalist>
{% endblock %}
