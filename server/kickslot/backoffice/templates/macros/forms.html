{# Every `path` is below /admin. Other keyword arguments become attributes. #}

{% macro attributes(values) -%}
{% for name, value in values.items() %} {{ name | replace("_", "-") }}="{{ value }}"{% endfor %}
{%- endmacro %}

{% macro form(path, values={}) %}
<form method="post" action="/admin{{ path }}" novalidate{{ attributes(kwargs) }}>
  {{ csrf_input(request) }}
  {% for name, value in values.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}" />{% endfor %}
  {{ caller() }}
</form>
{% endmacro %}

{# An action that needs no confirmation. #}
{% macro button(path, label, values={}, class="btn-sm") %}
{% call form(path, values) %}<button class="btn {{ class }}" type="submit"{{ attributes(kwargs) }}>{{ label }}</button>{% endcall %}
{% endmacro %}

{# A button that opens a form. The caller's body, if any, holds its inputs. #}
{% macro dialog(path, label, title, text=none, submit=none, class="", values={}, is_destructive=false) %}
{% set id = path ~ values.values() | join %}
{% set inputs = caller() if caller else "" %}
<button class="btn {{ class }} {{ 'btn-outline-danger' if is_destructive }}" type="button" data-dialog="{{ id }}">{{ label }}</button>
<dialog id="{{ id }}" aria-label="{{ title }}">
  {% call form(path, values, **kwargs) %}
    <h2>{{ title }}</h2>
    {% if text %}<p>{{ text }}</p>{% endif %}
    <div class="fields">{{ inputs }}</div>
    <div data-errors></div>
    <div class="actions">
      <button class="btn" type="button" data-close>Cancel</button>
      <button class="btn {{ 'btn-danger' if is_destructive else 'btn-primary' }}" type="submit">{{ submit or label }}</button>
    </div>
  {% endcall %}
</dialog>
{% endmacro %}

{% macro field(label, hint, is_half) %}
<div class="field {{ 'is-half' if is_half }}">
  <label class="d-block"><span class="form-label">{{ label }}</span>{{ caller() }}</label>
  {% if hint %}<div class="form-hint">{{ hint }}</div>{% endif %}
</div>
{% endmacro %}

{% macro input(name, label, value=none, hint=none, is_half=false) %}
{% set extra_attributes = attributes(kwargs) %}
{% call field(label, hint, is_half) %}
<input class="form-control" name="{{ name }}" value="{{ '' if value is none else value }}"{{ extra_attributes }} />
{% endcall %}
{% endmacro %}

{% macro textarea(name, label, value=none) %}
{% call field(label, none, false) %}<textarea class="form-control" name="{{ name }}" rows="3">{{ value or "" }}</textarea>{% endcall %}
{% endmacro %}

{# `options` holds enum values, rows with `id` and `name`, or (value, text) pairs. #}
{% macro select(name, label, options, value=none, is_half=false) %}
{% call field(label, none, is_half) %}
<select class="form-select" name="{{ name }}">
  {% if not value %}<option value="">Choose…</option>{% endif %}
  {% for option in options %}
    {% set key, text = (option, option | label) if option is string else (option.id, option.name) if option.id else option %}
    <option value="{{ key }}" {{ "selected" if key == value }}>{{ text }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}
