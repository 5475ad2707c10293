/* The change report, on screen and on paper. */

.report-controls { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.report-controls .back-link { margin-block: 0; }
.report-controls form { flex-wrap: nowrap; }
.report-controls form.actions select { width: auto; min-width: 0; }
.report-controls .button { flex: none; }

.card.report { display: grid; gap: 32px; grid-template-columns: minmax(0, 1fr); padding: clamp(20px, 4vw, 48px); }
.report > header, .report > footer { display: grid; gap: 6px; }
.report > header .eyebrow { color: var(--primary); font-size: 0.75rem; }
.report > header h1 { font-size: 2rem; }
.report > footer { font-size: 0.75rem; }
.report h2 { padding-bottom: 10px; border-bottom: 2px solid var(--text); break-after: avoid; }
.report dd .secondary { display: block; font-size: 0.8125rem; font-weight: 400; letter-spacing: 0; }

.report-figures { display: grid; gap: 12px; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); }
.report-figures > div { padding: 14px 16px; border: 1px solid var(--border); border-radius: 16px; }
.report-figures > :first-child { border-color: var(--primary); }
.report-figures > :first-child dd { color: var(--primary); }
.report-figures dd { font-size: 1.25rem; font-weight: 800; letter-spacing: -0.02em; }

.report-entry { display: grid; gap: 14px; grid-template-columns: minmax(0, 1fr); padding-block: 20px; border-bottom: 1px solid var(--border); break-inside: avoid; }
.report-entry > header { display: flex; align-items: start; gap: 8px; }
.report-entry > header > div { flex: 1; }
.report-entry h3 { margin: 0; font-size: 0.9375rem; font-weight: 700; }
.report-entry h3 .secondary { font-weight: 400; }
.report-entry .change { color: var(--primary); font-weight: 600; }
.report-entry blockquote { margin: 0; padding-left: 12px; border-left: 3px solid var(--border); white-space: pre-line; }
.report-entry .facts { grid-template-columns: repeat(4, minmax(0, 1fr)); font-size: 0.875rem; }
.report-entry .facts.report-coverage { grid-template-columns: repeat(auto-fit, minmax(160px, 1fr)); }
.report-entry table { width: 100%; border-radius: 12px; border-spacing: 0; background: var(--muted); font-size: 0.8125rem; font-variant-numeric: tabular-nums; table-layout: fixed; }
.report-entry :is(th, td) { padding: 8px 12px; font-weight: 600; text-align: start; }
.report-entry td.secondary { font-weight: 400; }
.report-entry thead th { padding-bottom: 2px; color: var(--text-secondary); font-size: 0.75rem; }

@media (max-width: 600px) {
  .report-entry table { font-size: 0.75rem; table-layout: auto; overflow-wrap: normal; }
}
@media screen and (max-width: 600px) {
  .report-entry .facts { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .report-entry :is(th, td) { padding-inline: 6px; }
}

@page { margin: 16mm; }

@media print {
  :root { color-scheme: light; font-size: 13px; }
  body { background: none; }
  .sidebar, .skip-link, .report-controls, main > .notice { display: none !important; }
  .sidebar-layout, .sidebar-layout > main.stack, .card.report { display: block; min-height: 0; max-width: none; padding: 0; border: 0; background: none; box-shadow: none; }
  .report > * + * { margin-top: 24px; }
}
