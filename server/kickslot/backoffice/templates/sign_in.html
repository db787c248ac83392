{% extends "base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block body %}
<main class="standalone">
  <div class="card">
    {{ ui.brand() }}
    {% call forms.form("/login/code", data_next_step="code-step") %}
      <h1>Sign in</h1>
      <p>We'll email you a code. There's no password.</p>
      {{ forms.input("email", "Email", inputmode="email", autocomplete="email", autofocus="") }}
      <div data-errors></div>
      <button class="btn btn-primary" type="submit">Send me a code</button>
    {% endcall %}
    {% call forms.form("/login", {"email": "", "next": request.query_params.get("next", "")}, id="code-step", hidden="") %}
      <h1>Check your email</h1>
      <p>We sent a code to <b data-email></b>. It works for 10 minutes.</p>
      {{ forms.input("code", "6-digit code", inputmode="numeric", autocomplete="one-time-code") }}
      <div data-errors></div>
      <button class="btn btn-primary" type="submit">Sign in</button>
      <a class="btn" href="">Start again</a>
    {% endcall %}
  </div>
</main>
{% endblock %}
