{% macro brand() %}
<div class="brand"><img src="/admin/static/icon.svg" alt="" /><div>Kickslot<span class="caption">Back-office</span></div></div>
{% endmacro %}

{# `parent` is a (text, path) pair. The caller's body holds the page's actions. #}
{% macro heading(title, subtitle=none, parent=none, badge="") %}
<div class="heading">
  <div>
    {% if parent %}<a class="caption" href="/admin{{ parent[1] }}"><i class="fa-solid fa-chevron-left me-1" aria-hidden="true"></i>{{ parent[0] }}</a>{% endif %}
    <div class="actions"><h1>{{ title }}</h1>{{ badge }}</div>
    {% if subtitle %}<div class="tone-muted">{{ subtitle }}</div>{% endif %}
  </div>
  {% if caller %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{% macro icon(name) %}<span class="icon-tile"><i class="fa-solid fa-{{ name }}" aria-hidden="true"></i></span>{% endmacro %}

{% macro pill(status) -%}
{% set tones = {
  "success": ["active", "admitted", "approved", "completed", "confirmed", "published", "running", "upheld"],
  "warning": ["held", "open", "pending", "pending_payment", "reported", "requested", "waiting"],
  "error": ["disputed", "failed", "hidden", "rejected", "suspended", "withdrawn"],
} %}
<span class="pill tone-{% for tone, statuses in tones.items() if status in statuses %}{{ tone }}{% else %}muted{% endfor %}">{{ status | label }}</span>
{%- endmacro %}

{% macro card(title=none, actions="") %}
<section class="card">
  {% if title %}<div class="card-header"><h2 class="card-title">{{ title }}</h2><div class="actions">{{ actions }}</div></div>{% endif %}
  {{ caller() }}
</section>
{% endmacro %}

{# `facts` maps a label to its value. Empty values are left out. #}
{% macro facts_card(title, facts) %}
{% call card(title) %}
<div class="card-body"><dl class="facts">{% for name, value in facts.items() if value %}<dt>{{ name }}</dt><dd>{{ value }}</dd>{% endfor %}</dl></div>
{% endcall %}
{% endmacro %}

{% macro empty(icon_name, title, text) %}
<div class="empty-state">{{ icon(icon_name) }}<h3>{{ title }}</h3><p>{{ text }}</p></div>
{% endmacro %}

{% macro item(title, subtitle=none, path=none, leading="", trailing="") %}
{% set tag = "a" if path else "div" %}
<{{ tag }} class="item" {% if path %}href="/admin{{ path }}"{% endif %}>
  {{ leading }}
  <div class="item-text"><b>{{ title }}</b>{% if subtitle %}<div class="detail">{{ subtitle }}</div>{% endif %}</div>
  {{ trailing }}
</{{ tag }}>
{% endmacro %}

{# Calls the body once per row. A column whose name starts with ">" is aligned right. #}
{% macro table(columns, rows, empty_state="") %}
{% if rows %}
<div class="table-responsive">
  <table class="table card-table">
    <thead><tr>{% for column in columns %}<th class="{{ 'number' if column.startswith('>') }}">{{ column.lstrip(">") }}</th>{% endfor %}</tr></thead>
    <tbody>{% for row in rows %}<tr>{{ caller(row) }}</tr>{% endfor %}</tbody>
  </table>
</div>
{% else %}{{ empty_state }}{% endif %}
{% endmacro %}

{% macro pagination() %}
{% if next_cursor or query.cursor %}
<nav class="card-footer actions justify-content-end" aria-label="Pages">
  {% if query.cursor %}<a class="btn btn-sm" href="{{ list_url(request, cursor=none) }}">First page</a>{% endif %}
  {% if next_cursor %}<a class="btn btn-sm" href="{{ list_url(request, cursor=next_cursor) }}">Next page</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{# `tabs` maps the query's `tab` to its text. #}
{% macro toolbar(tabs={}, search_label=none) %}
<div class="toolbar">
  {% if tabs %}
  <nav class="actions" aria-label="Filter">
    {% for tab, text in tabs.items() %}
    <a class="chip" href="{{ list_url(request, tab=tab or none, cursor=none) }}" {{ "aria-current=page" if tab == query.tab }}>{{ text }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  {% if search_label %}
  <form class="search" role="search">
    {% if query.tab %}<input type="hidden" name="tab" value="{{ query.tab }}" />{% endif %}
    <input class="form-control" type="search" name="search" value="{{ query.search }}" maxlength="254" placeholder="{{ search_label }}" aria-label="{{ search_label }}" />
    <button class="btn" type="submit">Search</button>
  </form>
  {% endif %}
</div>
{% endmacro %}

{% macro link(path, text) %}<a href="/admin{{ path }}">{{ text }}</a>{% endmacro %}

{% macro user_link(user, fallback="") -%}
{% if user %}{{ link("/users/" ~ user.id, user | user) }}{% else %}{{ fallback }}{% endif %}
{%- endmacro %}

{% macro crest(team) %}<span class="crest crest-{{ team.color }}" aria-hidden="true">{{ team.name[0] | upper }}</span>{% endmacro %}

{% macro team_link(team) %}
<div class="d-flex align-items-center gap-2">{{ crest(team) }}{{ link("/teams/" ~ team.id, team.name) }}</div>
{% endmacro %}
