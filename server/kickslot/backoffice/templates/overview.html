{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% set total_count = dispute_count + report_count + refund_count + transfer_count %}
{% block header %}
{{ ui.heading("Overview", "Nothing needs your attention." if not total_count else "1 thing needs your attention." if total_count == 1 else total_count ~ " things need your attention.") }}
{% endblock %}
{% block content %}
<div class="stack">
  {% if not has_region %}
    {% call ui.card() %}
      {% set button %}<a class="btn btn-primary" href="/admin/regions">Set up a region</a>{% endset %}
      {{ ui.item("Kickslot is not open yet", "Nobody can finish signing up until there is a region.", none, ui.icon("location-dot"), button) }}
    {% endcall %}
  {% endif %}
  <div class="tiles">
    {% for label, count, icon_name, path in [
      ("Disputes", dispute_count, "scale-balanced", "matches"),
      ("Open reports", report_count, "flag", "reports"),
      ("Stuck refunds", refund_count, "rotate-left", "payments"),
      ("Stuck transfers", transfer_count, "building-columns", "payments"),
    ] %}
    <a class="card tile {{ 'is-urgent' if count }}" href="/admin/{{ path }}">{{ ui.icon(icon_name) }}<span class="caption">{{ label }}</span><strong>{{ count }}</strong></a>
    {% endfor %}
  </div>
  <div class="columns">
    {% call ui.card("Oldest disputes") %}
      {% for match in disputes %}{{ shared.match_item(match) }}{% else %}{{ ui.empty("check", "No disputes", "A result appears here when two captains disagree.") }}{% endfor %}
    {% endcall %}
    {% call ui.card("Oldest reports") %}
      {% for report in reports %}{{ shared.report_item(report) }}{% else %}{{ ui.empty("check", "No open reports", "What players report in the app appears here.") }}{% endfor %}
    {% endcall %}
  </div>
  {{ shared.history_card(audit_rows, "Recent activity") }}
</div>
{% endblock %}
