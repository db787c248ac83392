<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f5f7fa; font-family: Arial, sans-serif">
    <div style="max-width: 480px; margin: auto; background: #fff; border-radius: 16px">
      <div style="padding: 20px 24px; background: #111; border-radius: 16px 16px 0 0; border-bottom: 3px solid #fc0; color: #fff; font-size: 22px; font-weight: 800">Kick<span style="color: #fc0">slot</span></div>
      <div style="padding: 24px; color: #111">
        <h1 style="margin: 0 0 12px; font-size: 20px">{{ email.subject }}</h1>
        {% for line in email.text.splitlines() if line %}
        <p style="margin: 0 0 8px; font-size: 15px; line-height: 22px">{{ line }}</p>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
