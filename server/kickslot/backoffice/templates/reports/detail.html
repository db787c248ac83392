{% extends "page.html" %}
{% import "macros/moderation.html" as moderation with context %}
{% set kind = report.target_kind %}
{% set reported_user = users[report.reported_user_id] %}
{% block header %}
{% call ui.heading("Reported " ~ kind, report.reason | label ~ " · " ~ report.created_at | age(now), ("Reports", "/reports"), ui.pill(report.status)) %}
  {% if report.status == "open" %}
    {{ forms.button("/reports/" ~ report.id ~ "/close", "Dismiss", {"status": "dismissed"}, "") }}
    {{ forms.button("/reports/" ~ report.id ~ "/close", "Mark as upheld", {"status": "upheld"}, "") }}
  {% endif %}
{% endcall %}
{% endblock %}
{% block content %}
{% set hidden_pill = ui.pill("hidden") if target and target.hidden_at else "" %}
<div class="with-aside">
  <div class="stack">
    {% if not target %}
      {% call ui.card() %}{{ ui.empty("trash", "No longer exists", "What was reported has since been deleted.") }}{% endcall %}
    {% elif kind == "message" %}
      {% call ui.card("In the chat of " ~ chat_title, moderation.visibility_button("message", target)) %}
        {% for message in messages %}
        <div class="item {{ 'is-reported' if message.id == target.id }}">
          <div class="item-text"><div class="detail">{{ message.sender | user }} · {{ message.created_at | time }}</div><div class="user-text">{{ message.text }}</div></div>
          {{ ui.pill("hidden") if message.hidden_at else ui.pill("reported") if message.id == target.id }}
        </div>
        {% endfor %}
      {% endcall %}
    {% elif kind == "player" %}
      {{ ui.facts_card("Profile", {"Nickname": target | user, "Username": target.username and "@" ~ target.username, "Bio": target.bio}) }}
      {{ moderation.image_card("Photo", target.photo_id) }}
    {% elif kind == "team" %}
      {% call ui.card("Team", moderation.visibility_button("team", target)) %}
        {{ ui.item(target.name, target.region.name, "/teams/" ~ target.id, ui.crest(target), hidden_pill) }}
      {% endcall %}
      {{ moderation.image_card("Crest", target.crest_id) }}
    {% else %}
      {% call ui.card("Campaign", moderation.visibility_button("campaign", target)) %}
        {{ ui.item(target.headline, trailing=hidden_pill) }}
      {% endcall %}
      {{ moderation.image_card("Banner", target.image_id) }}
    {% endif %}
    {% if reported_user %}
      {% call ui.card({"message": "Sender", "player": "Account", "team": "Captain", "banner": "Owner"}[kind], moderation.user_suspension_button(reported_user)) %}
        {{ ui.item(reported_user | user, "See the account and its other reports", "/users/" ~ reported_user.id, ui.icon("user"), ui.pill(reported_user | user_status)) }}
      {% endcall %}
    {% endif %}
  </div>
  {% call ui.card("Reported by") %}
    {% for item in reports %}
    <div class="item"><div class="item-text">
      <b>{{ ui.user_link(users[item.reporter_id]) }}</b>
      <div class="detail">{{ item.reason | label }} · {{ item.created_at | age(now) }}</div>
      {% if item.note %}<div class="user-text mt-1">“{{ item.note }}”</div>{% endif %}
    </div></div>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
