{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% import "macros/moderation.html" as moderation with context %}
{% block header %}
{% call ui.heading(complex.name, complex.address, ("Complexes", "/complexes"), ui.pill(complex | complex_status)) %}
  {{ moderation.suspension_button("/complexes/" ~ complex.id, "complex", complex, complex.name, "Players can no longer find or book it, and unpaid holds and challenges there are cancelled.") }}
{% endcall %}
{% endblock %}
{% block content %}
<div class="with-aside">
  {% call ui.card("Upcoming bookings") %}
    {{ shared.booking_table(rows, ui.empty("calendar-check", "No upcoming bookings", "Confirmed bookings appear here until they end.")) }}
    {{ ui.pagination() }}
  {% endcall %}
  <div class="stack">
    {{ ui.facts_card("Complex", {
      "Owner": ui.user_link(owner),
      "Phone": complex.phone,
      "Currency": complex.currency,
      "Time zone": complex.time_zone,
      "Payout account": "Verified" if complex.payout_verified_at else "Not verified",
    }) }}
    {% if fields %}{% call ui.card("Fields and photos") %}
      {% for field in fields %}
        {{ ui.item(field.name, field.format ~ "-a-side · " ~ field.base_price | amount(complex.currency) ~ " an hour", trailing="" if field.is_active else ui.pill("inactive")) }}
        {% for photo_id in field.photo_ids %}
        <div class="item justify-content-between"><a href="/images/{{ photo_id }}/detail"><img class="thumbnail" src="/images/{{ photo_id }}/list" alt="Photo of {{ field.name }}" /></a>{{ moderation.remove_image_button(photo_id) }}</div>
        {% endfor %}
      {% endfor %}
    {% endcall %}{% endif %}
    {{ shared.history_card(audit_rows) }}
  </div>
</div>
{% endblock %}
