<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Kickslot</title>
    <style>
      :root { color-scheme: light dark; }
      body { max-width: 420px; margin: 0 auto; padding: 48px 24px; font: 16px/1.5 system-ui, sans-serif; }
      .brand { font-size: 24px; font-weight: 800; }
      .brand span { padding: 0 6px; border-radius: 6px; background: #fc0; color: #000; }
      h1 { font-size: 25px; line-height: 1.2; overflow-wrap: anywhere; }
      input { box-sizing: border-box; width: 100%; padding: 14px; border: 1px solid #888; border-radius: 12px; font: inherit; }
      .button { display: block; box-sizing: border-box; width: 100%; margin-top: 16px; padding: 14px; border: 0; border-radius: 26px; background: #fc0; color: #000; font: inherit; font-weight: 700; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <div class="brand">Kick<span>slot</span></div>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
