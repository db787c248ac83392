{% extends "core/templates/page.html" %}
{% block content %}
<style>
  section { margin-top: 32px; padding: 16px; border: 1px solid #8885; border-radius: 16px; }
  section h2 { margin: 0; font-size: 18px; }
  section p { margin: 8px 0 0; }
  section .button { padding-inline: 0; font-size: 15px; border: 1px solid #888; background: none; color: inherit; }
  section .code { margin-top: 16px; padding: 12px 0; border: 1px solid #fc0; border-radius: 12px; background: #fff9d6; color: #000; font: 700 min(28px, 7vw) ui-monospace, monospace; letter-spacing: 0.1em; text-align: center; -webkit-user-select: all; user-select: all; }
</style>
<p>{% block summary %}{% endblock %}</p>
<a class="button" href="{{ app_url }}">Open Kickslot</a>
<section>
  <h2>New to Kickslot?</h2>
  {% block instructions %}<p>Install the app and sign up. Then open this link again.</p>{% endblock %}
  {% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it on the App Store</a>{% endif %}
  {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
</section>
{% endblock %}
