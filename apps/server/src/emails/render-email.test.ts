import { expect, test } from 'vitest';
import { renderEmail } from './render-email.ts';

const RECIPIENT = { email: 'lena@example.com', locale: 'de' };
const MARKUP = '"><b>Müller & Söhne</b>';

test('escapes markup in the heading and in every block', () => {
  const { html } = renderEmail(RECIPIENT, {
    subject: MARKUP,
    blocks: [
      { type: 'paragraph', text: MARKUP },
      { type: 'note', text: MARKUP },
      { type: 'code', text: MARKUP },
      { type: 'warning', title: MARKUP, text: MARKUP },
      { type: 'list', items: [{ title: MARKUP, subtitle: MARKUP, value: MARKUP }] },
      { type: 'fields', fields: [[MARKUP, MARKUP]] },
      { type: 'button', label: MARKUP, url: `https://example.com/${MARKUP}` },
    ],
  });

  expect(html).not.toContain('<b>');
  expect(html.split('&#34;&#62;&#60;b&#62;Müller &#38; Söhne').length - 1).toBe(14);
});

test('writes fields and links into the plain text part', () => {
  const { text } = renderEmail(RECIPIENT, {
    subject: 'Einladung',
    blocks: [
      { type: 'fields', fields: [['Firma', 'Müller & Söhne']] },
      { type: 'button', label: 'Annehmen', url: 'https://example.com/?a=1&b=2' },
    ],
  });

  expect(text).toContain('Einladung\n\nFirma: Müller & Söhne\n\nAnnehmen:\nhttps://example.com/?a=1&b=2');
});

test("uses the recipient's language for the document and the footer", () => {
  const { html } = renderEmail(RECIPIENT, { subject: 'Einladung', blocks: [] });

  expect(html).toContain('<html lang="de">');
  expect(html).toContain('automatisch gesendet');
});
