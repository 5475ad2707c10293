/* Fonts, colours and element defaults. The colours are those of the app, in src/constants/colors.ts. */

/* Later faces take precedence, so the Latin subset serves the characters that it shares with the others. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin-ext.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-vietnamese.woff2");
  unicode-range: U+01A0-01B0, U+1EA0-1EF9;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin.woff2");
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2122;
}

:root {
  --page: #f8fafc;
  --surface: #ffffff;
  --muted: #f1f5f9;
  --text: #0f172a;
  --text-secondary: #5b6b82;
  --border: #e2e8f0;
  --divider: #e9eef5;
  --button-border: #cbd5e1;
  --field-border: #8291a7;
  --focus-ring: rgb(79 70 229 / 16%);
  --invalid-ring: rgb(239 68 68 / 18%);
  --primary: #4f46e5;
  --selected: #eef2ff;
  --on-selected: #4338ca;
  --danger: #b91c1c;
  --danger-fill: #dc2626;
  --on-gradient: #ffffff;
  --action-gradient: linear-gradient(135deg, #4f46e5, #7c3aed);
  --hero-gradient: linear-gradient(120deg, #075985, #4338ca);
  --auth-gradient: linear-gradient(135deg, #3730a3, #4f46e5, #685eee);
  --card-shadow: 0 1px 3px rgb(15 23 42 / 5%);
  --overlay-shadow: 0 12px 32px rgb(0 0 0 / 16%);
}

/* A tone class sets the fill and text colour of a badge, notice or icon. */
.primary { --tint: #eef2ff; --on-tint: #4338ca; }
.success { --tint: #d1fae5; --on-tint: #047857; }
.danger { --tint: #fee2e2; --on-tint: #b91c1c; }
.warning { --tint: #fef3c7; --on-tint: #b45309; }
.info { --tint: #e0f2fe; --on-tint: #0369a1; }
.neutral { --tint: #e9eef5; --on-tint: #475569; }

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0b1830;
    --surface: #0f213d;
    --muted: #152f52;
    --text: #f8fafc;
    --text-secondary: #a3b1c6;
    --border: #1f3a61;
    --divider: #1a3358;
    --button-border: #3d5a82;
    --field-border: #6b7c94;
    --focus-ring: rgb(129 140 248 / 24%);
    --primary: #a5b4fc;
    --danger: #f87171;
    --selected: #282f6b;
    --on-selected: #c7d2fe;
    --hero-gradient: linear-gradient(120deg, #1e3a64, #282f6b);
    --auth-gradient: linear-gradient(135deg, #1e1b4b, #312e81, #4338ca);
  }
  .primary { --tint: #282f6b; --on-tint: #c7d2fe; }
  .success { --tint: #12463f; --on-tint: #a7f3d0; }
  .danger { --tint: #4f2437; --on-tint: #fecaca; }
  .warning { --tint: #453a22; --on-tint: #fde68a; }
  .info { --tint: #133f61; --on-tint: #bae6fd; }
  .neutral { --tint: #1f3a61; --on-tint: #cbd5e1; }
}

*, ::before, ::after { box-sizing: border-box; }
[hidden] { display: none !important; }

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 0.9375rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1, h2, p, ol, ul, dl, dd { margin: 0; }
ol, ul { padding: 0; list-style: none; }
h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; font-weight: 700; letter-spacing: -0.01em; }
strong, b { font-weight: 600; }
a { color: var(--primary); font-weight: 600; text-decoration: none; text-underline-offset: 3px; }
p a, .prose a, .notice a { text-decoration: underline; }
code { padding: 2px 8px; border-radius: 8px; background: var(--muted); color: var(--text); font-size: 0.8125rem; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.secondary { color: var(--text-secondary); }
.secondary strong { color: var(--text); }
.eyebrow, dt { color: var(--text-secondary); font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
