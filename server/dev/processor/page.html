<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test processor</title>
    <style>
      body { max-width: 420px; margin: 0 auto; padding: 24px 20px; background: #f6f8fb; color: #1a2233; font: 15px/1.5 system-ui, sans-serif; }
      header { display: flex; justify-content: space-between; font-weight: 700; }
      mark { padding: 2px 8px; border-radius: 6px; background: #ffe3b3; font-size: 12px; }
      h1 { margin: 28px 0 4px; font-size: 30px; }
      .card { margin: 20px 0; padding: 14px 16px; border: 1px solid #d5dbe6; border-radius: 10px; background: #fff; }
      button { width: 100%; margin-bottom: 10px; padding: 14px; border: 0; border-radius: 10px; background: #2b4fd8; color: #fff; font: inherit; font-weight: 700; }
      button[value="rejected"] { background: none; color: #b3261e; }
    </style>
  </head>
  <body>
    <header>Test processor <mark>No real money</mark></header>
    <main>
      <h1>{{ heading }}</h1>
      <p>{{ description }}</p>
      <div class="card">{{ instrument }}</div>
      <form method="post">
        <button name="status" value="approved">Approve</button>
        <button name="status" value="rejected">Decline</button>
      </form>
    </main>
  </body>
</html>
