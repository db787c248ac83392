{% extends "page.html" %}
{% import "macros/rows.html" as shared with context %}
{% import "macros/moderation.html" as moderation with context %}
{% block header %}
{% call ui.heading(user | user, user.role | label, ("Users", "/users"), ui.pill(user | user_status)) %}
  {% if not user.deleted_at %}<a class="btn" href="/admin/payments?{{ {'search': user.email} | urlencode }}">Bookings and payments</a>{% endif %}
  {{ moderation.user_suspension_button(user) }}
{% endcall %}
{% endblock %}
{% block content %}
<div class="with-aside">
  <div class="stack">
    {% call ui.card("Reports about this user") %}
      {% for report in reports %}{{ shared.report_item(report) }}{% else %}{{ ui.empty("check", "No reports", "Nobody has reported this user or what they posted.") }}{% endfor %}
    {% endcall %}
    {% if teams %}{% call ui.card("Teams") %}
      {% for team in teams %}{{ ui.item(team.name, "Captain" if team.captain_id == user.id else "Player", "/teams/" ~ team.id, ui.crest(team)) }}{% endfor %}
    {% endcall %}{% endif %}
    {% if complexes %}{% call ui.card("Complexes") %}
      {% for complex in complexes %}{{ ui.item(complex.name, complex.address, "/complexes/" ~ complex.id, ui.icon("building"), ui.pill(complex | complex_status)) }}{% endfor %}
    {% endcall %}{% endif %}
    {% if campaigns %}{% call ui.card("Campaigns") %}
      {% for campaign in campaigns %}
        {% set thumbnail %}<img class="thumbnail" src="/images/{{ campaign.image_id }}/list" alt="" />{% endset %}
        {{ ui.item(campaign.headline, ui.pill("hidden" if campaign.hidden_at else campaign.status), none, thumbnail, moderation.visibility_button("campaign", campaign, "btn-sm")) }}
      {% endfor %}
    {% endcall %}{% endif %}
  </div>
  <div class="stack">
    {{ ui.facts_card("Account", {
      "Email": user.email if not user.deleted_at,
      "Username": user.username and "@" ~ user.username,
      "Region": user.region and user.region.name,
      "Bio": user.bio,
      "Joined": user.created_at | age(now),
      "Suspended": user.suspended_at and user.suspended_at | age(now),
    }) }}
    {{ moderation.image_card("Photo", user.photo_id) }}
    {{ shared.history_card(audit_rows) }}
  </div>
</div>
{% endblock %}
