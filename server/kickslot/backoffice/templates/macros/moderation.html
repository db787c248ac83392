{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui with context %}

{# `kind` is "message", "team" or "campaign". #}
{% macro visibility_button(kind, content, class="") %}
{% set path = "/reports/" ~ kind ~ "s/" ~ content.id ~ "/visibility" %}
{% set effects = {
  "message": "It disappears from the chat for everyone.",
  "team": "Nobody can find or join it, and tables and matches list it as “Hidden team”.",
  "campaign": "Players stop seeing the banner, and its owner can't restart it.",
} %}
{% if content.hidden_at %}
  {{ forms.button(path, "Show " ~ kind ~ " again", {"isHidden": "false"}, class) }}
{% else %}
  {{ forms.dialog(path, "Hide " ~ kind, "Hide this " ~ kind ~ "?", effects[kind] ~ " Open reports about it are upheld. You can undo this.", class=class, values={"isHidden": "true"}, is_destructive=true) }}
{% endif %}
{% endmacro %}

{% macro remove_image_button(image_id, label="Remove image") %}
{{ forms.dialog("/reports/images/" ~ image_id ~ "/remove", label, "Remove this image?", "It is deleted wherever it is used, with any campaign that shows it. You can't undo this.", class="btn-sm", is_destructive=true) }}
{% endmacro %}

{% macro image_card(title, image_id) %}
{% if image_id %}
{% call ui.card(title, remove_image_button(image_id)) %}
<div class="card-body"><img class="picture" src="/images/{{ image_id }}/detail" alt="{{ title }}" /></div>
{% endcall %}
{% endif %}
{% endmacro %}

{% macro suspension_button(path, noun, target, name, effect) %}
{% if target.suspended_at %}
  {{ forms.button(path ~ "/restore", "Restore " ~ noun, class="btn-primary") }}
{% else %}
  {% call forms.dialog(path ~ "/suspend", "Suspend " ~ noun, "Suspend " ~ name ~ "?", effect ~ " Confirmed bookings stay. You can lift the suspension later.", is_destructive=true) %}
    {{ forms.select("reason", "Reason", suspension_causes) }}
  {% endcall %}
{% endif %}
{% endmacro %}

{% macro user_suspension_button(user) %}
{% if user and not user.deleted_at and user.id != request.state.admin.id %}
{% set effect = "Their complexes are suspended too." if user.role == "owner" else "Their held slots and unconfirmed challenges are cancelled." %}
{{ suspension_button("/users/" ~ user.id, "user", user, user | user, "They are signed out everywhere. " ~ effect) }}
{% endif %}
{% endmacro %}
