<!doctype html>
<html lang="{{ language }}" dir="{{ text_direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Countersign</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #f8fafc; color: #0f172a; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px;">
    <tr>
      <td style="padding: 20px 28px; background: #4f46e5; border-radius: 16px 16px 0 0; color: #ffffff; font-size: 20px; font-weight: 700;">Countersign</td>
    </tr>
    <tr>
      <td style="padding: 28px; background: #ffffff; border: 1px solid #e2e8f0; border-top: 0; border-radius: 0 0 16px 16px;">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px;">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 28px; color: #4b5563; font-size: 13px; line-height: 20px;">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
