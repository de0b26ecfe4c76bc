<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sent e-mail · Baton development</title>
    <style>
      body { max-width: 720px; margin: 0 auto; padding: 24px 16px; background: #f3f4f6; color: #111827; font: 15px/20px Inter, system-ui, sans-serif; }
      p, summary span { color: #5b6472; }
      details { margin-top: 12px; padding: 16px; border-radius: 16px; background: #ffffff; }
      summary { cursor: pointer; }
      iframe { width: 100%; height: 560px; margin-top: 12px; border: 0; border-radius: 12px; }
    </style>
  </head>
  <body>
    <h1>Sent e-mail</h1>
    <p>The development server delivers its e-mail to this page, newest first.</p>
    {% for message in messages %}
    <details {{ "open" if loop.first }}>
      <summary><strong>{{ message.subject }}</strong> <span>to {{ message.recipient }}</span></summary>
      <iframe title="{{ message.subject }}" srcdoc="<base target='_top'>{{ message.html_body }}"></iframe>
    </details>
    {% else %}
    <p>Nothing has been sent yet.</p>
    {% endfor %}
  </body>
</html>
