{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% set currency = booking.currency %}
{% block header %}
{{ ui.heading("Booking " ~ booking.reference, booking.field.name ~ " · " ~ booking.start | time(booking.time_zone), ("Payments", "/payments"), ui.pill(booking.status)) }}
{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    <div class="tiles">
      {% for label, value in [("Total", booking.total), ("Paid", booking.paid_amount), ("Refunded", booking.payments | sum("refunded_amount"))] %}
      <div class="card tile"><span class="caption">{{ label }}</span><strong>{{ value | amount(currency) }}</strong></div>
      {% endfor %}
    </div>
    {% for payment in booking.payments %}
      {% call ui.card() %}
        {% set trailing %}
          {{ ui.pill(payment.status) }}<b class="number">{{ payment.amount | amount(currency) }}</b>
          {% if can_refund(booking, payment) %}
            {% call forms.dialog("/payments/" ~ payment.id ~ "/refund", "Refund", "Refund this payment?", "The money goes back to whoever paid, and you can't undo it. On an upcoming booking, a part refund is due again at the venue, and refunding everything cancels the booking.", "Send refund", "btn-sm", {"expectedRefundedAmount": payment.refunded_amount}, true) %}
              {{ forms.input("amount", "Amount (" ~ currency ~ ")", payment.net_amount | decimal(currency), "Up to " ~ payment.net_amount | amount(currency), true, inputmode="decimal") }}
              {{ forms.select("reason", "Reason", refund_causes, is_half=true) }}
            {% endcall %}
          {% endif %}
        {% endset %}
        {% set subtitle %}
          {{ ui.user_link(users[payment.payer_id], "Recorded by the owner") }} · {{ payment.created_at | time(booking.time_zone) }}
          {% if payment.provider_ref %}<div>Processor reference {{ payment.provider_ref }}</div>{% endif %}
        {% endset %}
        {{ ui.item(payment.kind | label, subtitle, none, ui.icon("credit-card" if payment.is_online else "coins"), trailing) }}
        {% for refund in payment.refunds if refund.amount %}
          {% set trailing %}{{ ui.pill("completed" if refund.completed_at else "pending") }}<b class="number">−{{ refund.amount | amount(currency) }}</b>{% endset %}
          {{ ui.item("Refund", refund.reason | label ~ " · " ~ refund.created_at | time(booking.time_zone), none, ui.icon("rotate-left"), trailing) }}
        {% endfor %}
      {% endcall %}
    {% else %}
      {% call ui.card() %}{{ ui.empty("credit-card", "No payments", "Nobody has started a payment for this booking.") }}{% endcall %}
    {% endfor %}
  </div>
  <div class="stack">
    {{ ui.facts_card("Booking", {
      "Complex": ui.link("/complexes/" ~ booking.field.complex_id, booking.field.complex.name),
      "Booker": ui.user_link(users[booking.booker_id]),
      "Made through": booking.source | label,
      "Price": booking.price | amount(currency),
      "Management fee": booking.fee | amount(currency),
      "Deposit": booking.deposit_due | amount(currency),
      "Ended because": booking.release_reason and booking.release_reason | label,
    }) }}
    {{ shared.history_card(audit_rows) }}
  </div>
</div>
{% endblock %}
