import type { CardFormQuery } from '@lawn/domain/types/cardForm';

const light = `color-scheme: light; --background: #F7F8F3; --surface: #FFFFFF; --text: #16211A; --muted: #55635A;
  --border: #77857B; --primary: #1F6B3A; --on-primary: #FFFFFF; --tint: #E6F2E7; --danger: #A32A1E;
  --danger-tint: #FCE6E3;`;

const dark = `color-scheme: dark; --background: #0F1511; --surface: #18211B; --text: #EEF3EE; --muted: #A5B3A8;
  --border: #77857B; --primary: #7FD192; --on-primary: #0F1511; --tint: #1C3524; --danger: #F5A59B;
  --danger-tint: #3F1B17;`;

export const cardFormStyle = ({ theme, scale }: CardFormQuery) => `
:root { ${theme === 'dark' ? dark : light} font-size: ${scale ? `${16 * scale}px` : '100%'}; }
${theme ? '' : `@media (prefers-color-scheme: dark) { :root { ${dark} } }`}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
html { background: var(--background); -webkit-text-size-adjust: 100%; }
body {
  color: var(--text); padding: 4px 0; overflow-wrap: anywhere; -webkit-tap-highlight-color: transparent;
  font: 1rem/1.35 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, Helvetica, Arial, sans-serif;
}
form, #fields, #unavailable { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.pair { display: grid; gap: 16px 12px; grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr)); }
label, h2 { display: block; font-size: 0.875rem; font-weight: 600; margin-bottom: 6px; }

.control {
  display: block; width: 100%; height: calc(1.5rem + 28px); padding: 0 14px; color: inherit; font: inherit;
  background: var(--surface); border: 1px solid var(--border); border-radius: 14px; outline: none;
}
.control::placeholder { color: var(--muted); opacity: 1; }
/* A frame whose colour scheme differs from its page's is drawn on white. */
.control iframe { color-scheme: light; }
.control:focus, .braintree-hosted-fields-focused {
  border-color: var(--primary); box-shadow: inset 0 0 0 1px var(--primary);
}
.invalid .control { border-color: var(--danger); box-shadow: inset 0 0 0 1px var(--danger); }
.problem { color: var(--danger); font-size: 0.875rem; }
.invalid .problem { margin-top: 6px; }
.alert { color: var(--danger); background: var(--danger-tint); padding: 12px 16px; border-radius: 14px; }

button { min-height: 48px; border-radius: 14px; font: inherit; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.75; }
button:focus-visible { outline: 2px solid var(--text); outline-offset: -2px; }
.primary { min-height: 52px; padding: 12px 20px; border: 0; color: var(--on-primary); background: var(--primary); }
.primary[aria-disabled='true'] { opacity: 0.6; cursor: default; }

.note { display: flex; gap: 8px; color: var(--muted); font-size: 0.875rem; }
.note svg { flex: none; width: 16px; height: 1.35em; }
.samples { padding: 14px; border-radius: 14px; background: var(--tint); }
.samples h2 { margin-bottom: 10px; }
.samples div { display: flex; flex-wrap: wrap; gap: 8px; }
.samples button {
  flex: 1 1 auto; padding: 8px 12px; font-size: 0.875rem; color: var(--primary);
  background: var(--surface); border: 1px solid var(--border);
}
.samples button[aria-pressed='true'] {
  color: var(--on-primary); background: var(--primary); border-color: var(--primary);
}
`;
