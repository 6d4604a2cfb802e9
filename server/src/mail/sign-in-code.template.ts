import type { MailContent } from './mail.service.js';

const COLORS = {
  background: '#F8F9FC',
  surface: '#FFFFFF',
  border: '#E2E5EE',
  brand: '#1A2151',
  onBrand: '#FFFFFF',
  accentLight: '#DFFFA0',
  text: '#1A2151',
  textSecondary: '#565D7D',
};

const FONT_FAMILY = "'Bricolage Grotesque', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";

/** The layout uses tables and inline styles, which all mail clients support. */
export function renderSignInCodeMail(code: string, lifetimeMinutes: number): MailContent {
  const instruction = 'Enter this code in Aim36 to sign in and back up your scores and flashcards.';
  const expiryNotice = `It works once and expires in ${lifetimeMinutes} minutes. Don't share it with anyone.`;
  const footer = "Didn't ask for a code? You can ignore this email. No one can sign in without it.";
  return {
    subject: `${code} is your Aim36 sign-in code`,
    text: [instruction, code, expiryNotice, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>Your Aim36 sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: ${COLORS.background};">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; font-family: ${FONT_FAMILY}; color: ${COLORS.text};">
      <tr>
        <td style="padding: 24px; border-radius: 16px 16px 0 0; background: ${COLORS.brand};
          color: ${COLORS.onBrand}; font-size: 28px; line-height: 34px; font-weight: 800;">
          Aim<span style="color: ${COLORS.accentLight};">36</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid ${COLORS.border}; border-top: 0;
          border-radius: 0 0 16px 16px; background: ${COLORS.surface};">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px;">Your sign-in code</h1>
          <p style="margin: 0; font-size: 16px; line-height: 22px;">${instruction}</p>
          <p style="margin: 24px 0; padding: 16px; border-radius: 12px; text-align: center;
            background: ${COLORS.accentLight}; font-size: 36px; line-height: 40px;
            font-weight: 800; letter-spacing: 8px;">${code}</p>
          <p style="margin: 0; font-size: 14px; line-height: 20px;">${expiryNotice}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: ${COLORS.textSecondary}; font-size: 14px;
          line-height: 20px;">${footer}</td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
