{% extends "core/templates/page.html" %}
{% block content %}
<style>
  @font-face { font-family: Outfit; font-weight: 400; font-display: swap; src: url(/admin/static/fonts/Outfit-Regular.ttf); }
  @font-face { font-family: Outfit; font-weight: 600; font-display: swap; src: url(/admin/static/fonts/Outfit-SemiBold.ttf); }
  :root { --page: #fff; --inset: #f5f7fa; --border: #e5e7eb; --text: #111; --muted: #5f6368; --error: #c62828; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #000; --inset: #1c1c1c; --border: #2e2e2e; --text: #fff; --muted: #a0aab5; --error: #ff6b6b; }
  }
  body { padding: 24px 16px 48px; background: var(--page); color: var(--text); font-family: Outfit, system-ui, sans-serif; }
  h2 { margin: 28px 0 8px; color: var(--muted); font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; }
  ul { margin: 0; padding: 0 16px; border: 1px solid var(--border); border-radius: 16px; list-style: none; font-size: 15px; line-height: 1.35; }
  li { padding: 10px 0; }
  li + li { border-top: 1px solid var(--border); }
  p, li { overflow-wrap: anywhere; }
  p { color: var(--muted); }
  strong, p a { color: var(--text); }
  p a { display: block; padding: 10px; text-align: center; }
  label { display: block; margin: 24px 0 6px; font-weight: 600; }
  input { background: var(--inset); color: inherit; }
  [role="alert"] { margin: 6px 0 0; color: var(--error); }
  .button.danger { background: #c62828; color: #fff; }
</style>
{% block body %}{% endblock %}
{% endblock %}
