{# Mail clients ignore style sheets and most layout properties, hence tables and inline styles. #}
<!doctype html>
<html lang="{{ content.language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f3f4f6">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; color: #111827; font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; word-break: break-word">
      <tr>
        <td style="padding: 0 4px 16px; color: #2563eb; font-size: 22px; font-weight: 700">Baton</td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border-radius: 16px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ content.heading }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 12px 0 0">{{ paragraph }}</p>
          {% endfor %}
          {% if content.figures %}
          <table width="100%" cellpadding="0" cellspacing="0" style="margin-top: 16px">
            {% for figure in content.figures %}
            <tr>
              <th scope="row" align="left" style="padding: 12px 0; border-top: 1px solid #e5e7eb; color: #5b6472; font-weight: 400">{{ figure.label }}</th>
              <td align="right" style="border-top: 1px solid #e5e7eb; font-size: 18px; font-weight: 700; white-space: nowrap">{{ figure.value }}</td>
            </tr>
            {% endfor %}
          </table>
          {% endif %}
          {% if content.button %}
          <a href="{{ content.button.url }}" style="display: inline-block; margin-top: 24px; padding: 14px 28px; border-radius: 25px; background: #2563eb; color: #ffffff; font-weight: 600; text-decoration: none">{{ content.button.label }}</a>
          {% endif %}
        </td>
      </tr>
      {% if content.footer %}
      <tr>
        <td style="padding: 16px 4px 0; color: #5b6472; font-size: 13px; line-height: 18px">{{ content.footer }}</td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
