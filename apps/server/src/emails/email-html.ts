import { COLORS, RADII } from '@corporate-card/core/design-tokens';
import type { Locale } from '@corporate-card/core/locales';
import type { EmailBlock, EmailListItem } from './email-content.ts';

// Mail clients need tables and inline styles. The classes only apply the dark colours where that is supported.

const { light, dark } = COLORS;
const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const MAX_UNWRAPPED_LENGTH = 14;
const NOTE_STYLE = `font-size:14px;line-height:20px;color:${light.secondary}`;

const STYLE_SHEET = `
  @media (max-width: 480px) { .page { padding: 16px 8px !important; } .surface { padding: 28px 20px !important; } }
  @media (prefers-color-scheme: dark) {
    .background { background: ${dark.background} !important; }
    .surface { background: ${dark.surface} !important; }
    .muted { background: ${dark.muted} !important; }
    .text { color: ${dark.text} !important; }
    .secondary { color: ${dark.secondary} !important; }
    .warning { background: ${dark.warningBackground} !important; color: ${dark.warning} !important; }
    .field { border-color: ${dark.border} !important; }
    .button { background: ${dark.primary} !important; color: ${dark.onPrimary} !important; }
  }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A short text such as an amount stays whole, so the longer text of its row wraps. */
function getWrapStyle(text: string): string {
  return text.length <= MAX_UNWRAPPED_LENGTH ? 'white-space:nowrap' : 'word-break:break-word;hyphens:auto';
}

/** Each row is a table of its own, so that a long text does not narrow the other rows. */
function renderRow(labelHtml: string, value: string): string {
  const cellStyle = `padding:12px 0;border-top:1px solid ${light.border};vertical-align:top`;
  return `<table ${TABLE_ATTRIBUTES} style="font-size:15px;line-height:22px"><tr>
    <td class="field" style="${cellStyle};padding-right:10px">${labelHtml}</td>
    <td class="field text" align="right" style="${cellStyle};${getWrapStyle(value)};font-weight:600;color:${light.text}">${escapeHtml(value)}</td>
  </tr></table>`;
}

function renderField([label, value]: [string, string]): string {
  const labelHtml = `<div class="secondary" style="${getWrapStyle(label)};color:${light.secondary}">${escapeHtml(label)}</div>`;
  return renderRow(labelHtml, value);
}

function renderListItem({ title, subtitle, value }: EmailListItem): string {
  const titleHtml = `<div class="text" style="${getWrapStyle(title)};color:${light.text}">${escapeHtml(title)}</div>`;
  const subtitleHtml = `<div class="secondary" style="${NOTE_STYLE}">${escapeHtml(subtitle)}</div>`;
  return renderRow(titleHtml + subtitleHtml, value);
}

function renderBlock(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p style="margin:16px 0 0">${escapeHtml(block.text)}</p>`;
    case 'note':
      return `<p class="secondary" style="margin:24px 0 0;${NOTE_STYLE}">${escapeHtml(block.text)}</p>`;
    case 'code':
      return `<p class="muted" style="margin:24px 0 0;padding:20px 0 20px 8px;border-radius:${RADII.control}px;background:${light.background};text-align:center;font-size:36px;line-height:44px;font-weight:600;letter-spacing:8px">${escapeHtml(block.text)}</p>`;
    case 'button':
      return `<p style="margin:24px 0 0"><a class="button" href="${escapeHtml(block.url)}" style="display:block;padding:15px 24px;border-radius:${RADII.sheet}px;background:${light.primary};color:${light.onPrimary};text-align:center;font-weight:600;text-decoration:none">${escapeHtml(block.label)}</a></p>`;
    case 'warning':
      return `<p class="warning" style="margin:12px 0 0;padding:16px;border-radius:${RADII.control}px;background:${light.warningBackground};color:${light.warning};font-size:15px;line-height:22px"><strong>${escapeHtml(block.title)}</strong><br>${escapeHtml(block.text)}</p>`;
    case 'list':
      return `<div style="margin:24px 0 0">${block.items.map(renderListItem).join('')}</div>`;
    case 'fields':
      return `<div style="margin:24px 0 0">${block.fields.map(renderField).join('')}</div>`;
  }
}

interface EmailDocument {
  locale: Locale;
  heading: string;
  blocks: EmailBlock[];
  footer: string;
}

export function renderEmailHtml({ locale, heading, blocks, footer }: EmailDocument): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body class="background" style="margin:0;background:${light.background}">
<table ${TABLE_ATTRIBUTES}><tr><td class="page" align="center" style="padding:32px 16px">
<table ${TABLE_ATTRIBUTES} style="max-width:520px;table-layout:fixed;font-family:${FONT_FAMILY};overflow-wrap:break-word">
  <tr><td style="padding:24px;border-radius:${RADII.group}px ${RADII.group}px 0 0;background:${light.primary};text-align:center;font-size:18px;line-height:24px;font-weight:600;letter-spacing:-0.2px;color:${light.onPrimary}">Corporate <span style="color:${light.accent}">Card</span></td></tr>
  <tr><td class="surface text" style="padding:36px 32px;border-radius:0 0 ${RADII.group}px ${RADII.group}px;background:${light.surface};font-size:16px;line-height:24px;text-wrap:pretty;color:${light.text}">
    <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:700;letter-spacing:-0.5px;text-wrap:balance">${escapeHtml(heading)}</h1>
    ${blocks.map(renderBlock).join('\n')}
  </td></tr>
  <tr><td class="secondary" style="padding:20px 24px 0;text-align:center;font-size:13px;line-height:18px;white-space:pre-line;color:${light.secondary}">${escapeHtml(footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}
