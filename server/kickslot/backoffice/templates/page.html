{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block brand %}{{ ui.brand() }}{% endblock %}
{% block navbar %}{% endblock %}
{% block user_menu_trigger %}<i class="fa-solid fa-user" aria-hidden="true"></i>{% endblock %}
{% block sidebar_footer %}
<div class="account d-none d-lg-block">
  <div class="mb-2">{{ request.state.admin_user.username }}</div>
  {{ forms.button("/logout", "Sign out") }}
</div>
{% endblock %}
