{% extends "core/templates/page.html" %}
{% block content %}
<style>
  h2 { margin: 24px 0 4px; font-size: 17px; }
  ul { margin: 0; padding-left: 20px; }
  p, li { overflow-wrap: anywhere; }
  label { display: block; margin: 24px 0 6px; font-weight: 600; }
  a { color: inherit; }
  [role="alert"] { margin: 6px 0 0; color: light-dark(#c62828, #ff6b6b); }
  .button.danger { background: #c62828; color: #fff; }
</style>
{% block body %}{% endblock %}
{% endblock %}
