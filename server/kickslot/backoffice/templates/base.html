{# Replaces starlette-admin's base, which loads a font from a CDN and runs an inline script. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title ~ " · " if title }}Kickslot back-office</title>
    <link rel="icon" href="/admin/static/icon.svg" />
    {% for path in ["css/vendor/tabler.min.css", "css/vendor/fontawesome.min.css", "theme.css", "components.css"] %}
    <link rel="stylesheet" href="/admin/static/{{ path }}" />
    {% endfor %}
    <script src="/admin/static/backoffice.js"></script>
    <script src="/admin/static/js/vendor/tabler.min.js" defer></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
