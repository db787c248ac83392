{# Rows and cards that several pages show. #}
{% import "macros/ui.html" as ui with context %}

{% macro history_card(audit_rows, title="History") %}
{% if audit_rows %}
{% call ui.card(title) %}
  {% for row in audit_rows %}
    {% set names = [row.target_name if title != "History", row.related_name] | select | join(", ") %}
    {% set admin_name = row.entry.admin | user if row.entry.admin else "Server command" %}
    {{ ui.item(row.entry.summary, [names, admin_name, row.entry.created_at | age(now)] | select | join(" · ")) }}
  {% endfor %}
{% endcall %}
{% endif %}
{% endmacro %}

{% macro report_item(report) %}
{% set icons = {"message": "comment", "player": "user", "team": "shield-halved", "banner": "bullhorn"} %}
{{ ui.item(report.reason | label, report.target_kind | label ~ " · " ~ report.created_at | age(now), "/reports/" ~ report.id, ui.icon(icons[report.target_kind]), ui.pill(report.status)) }}
{% endmacro %}

{% macro describe_schedule(match) -%}
{{ [match.start | time(match.time_zone) if match.start else "No time yet", match.venue_name] | select | join(" · ") }}
{%- endmacro %}

{% macro match_item(match) %}
{% set trailing %}
  {% if match.cancelled_at %}{{ ui.pill("not_played") }}
  {% elif match.result_status != "none" %}
    {% if match.result_status != "disputed" %}<b class="number">{{ match | score }}</b>{% endif %}{{ ui.pill(match.result_status) }}
  {% elif match.end and match.end <= now %}{{ ui.pill("needs_a_result") }}{% endif %}
{% endset %}
{{ ui.item(match | fixture_title, describe_schedule(match), "/matches/" ~ match.id, ui.icon("futbol"), trailing) }}
{% endmacro %}

{% macro booking_table(bookings, empty_state) %}
{% call(booking) ui.table(["Booking", "Field", "Booker", "Status", ">Paid"], bookings, empty_state) %}
  <td>{{ ui.link("/payments/" ~ booking.id, booking.reference) }}<div class="detail">{{ booking.start | time(booking.time_zone) }}</div></td>
  <td>{{ booking.field.name }}<div class="detail">{{ booking.field.complex.name }}</div></td>
  <td>{{ ui.user_link(users[booking.booker_id], booking.source | label) }}</td>
  <td>{{ ui.pill(booking.status) }}</td>
  <td class="number"><b>{{ booking.paid_amount | amount(booking.currency) }}</b><div class="detail">of {{ booking.total | amount(booking.currency) }}</div></td>
{% endcall %}
{% endmacro %}
