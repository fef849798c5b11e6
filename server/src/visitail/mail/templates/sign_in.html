<!doctype html>
{# Mail clients drop style sheets and web fonts, hence tables and inline styles. -#}
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ strings.title }}</title>
  </head>
  <body style="margin: 0; background: #fff5f7">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #fff5f7; font-family: Nunito, ui-rounded, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #2d1b27">
      <tr>
        <td align="center" style="padding: 32px 20px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center">
            <tr>
              <td style="padding-bottom: 20px; font-size: 26px; font-weight: 800; color: #a63a68">Visitail</td>
            </tr>
            <tr>
              <td style="padding: 32px 24px; background: #ffffff; border: 2px solid #ffe9ee; border-radius: 20px">
                <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">{{ strings.title }}</h1>
                <p style="margin: 0; font-size: 16px; line-height: 24px; color: #73626c">{{ strings.instruction }}</p>
                <p style="margin: 24px 0; padding: 16px 0 16px 8px; background: #ffe4e9; border-radius: 16px; font-size: 36px; line-height: 44px; font-weight: 800; letter-spacing: 8px">{{ mail.code }}</p>
                <p style="margin: 0; font-size: 15px; line-height: 22px; color: #73626c">{{ strings.validity.format(minutes=minutes) }}</p>
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 16px 0; font-size: 13px; line-height: 19px; color: #73626c">{{ strings.disclaimer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
