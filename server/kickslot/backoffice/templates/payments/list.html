{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% block header %}{{ ui.heading("Payments", "Find a booking to see its payments or refund one.", ("Payments", "/payments") if query.search) }}{% endblock %}
{% block content %}
{{ ui.toolbar(search_label="Booking reference or email") }}
{% if query.search %}
  {% call ui.card("Bookings") %}
    {{ shared.booking_table(rows, ui.empty("magnifying-glass", "No booking found", "Enter the whole reference from the receipt, or the whole email of whoever booked or paid.")) }}
    {{ ui.pagination() }}
  {% endcall %}
{% else %}
  {% call ui.card("Stuck refunds and transfers") %}
    {% call(row) ui.table(["What", "Booking", "Problem", ">Amount", ""], rows, ui.empty("check", "Nothing is stuck", "A refund or a transfer appears here if the processor refuses it, or it waits for 10 minutes.")) %}
      {% set message = row.message %}
      <td class="text-nowrap"><b>{{ "Refund to the player" if row.is_refund else "Transfer to the complex" if row.amount > 0 else "Transfer from the complex" }}</b><div class="detail">{{ message.created_at | age(now) }}</div></td>
      <td class="text-nowrap">{{ ui.link("/payments/" ~ row.booking.id, row.booking.reference) }}<div class="detail">{{ row.booking.field.complex.name }}</div></td>
      <td>
        {% if message.last_error %}{{ ui.pill("failed") }} <span class="detail">Attempts: {{ message.attempt_count }}</span><div class="detail">{{ message.last_error | error_text | truncate(200) }}</div>
        {% else %}{{ ui.pill("waiting") }}<div class="detail">Check that the worker is running.</div>{% endif %}
      </td>
      <td class="number"><b>{{ row.amount | abs | amount(row.booking.currency) }}</b></td>
      <td><div class="actions">{{ forms.button("/payments/stuck/" ~ message.id ~ "/retry", "Retry now") }}</div></td>
    {% endcall %}
    {{ ui.pagination() }}
  {% endcall %}
{% endif %}
{% endblock %}
