.icon { flex: none; width: 18px; height: 18px; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }

.tinted-icon, .avatar, .step-number { display: grid; flex: none; place-items: center; width: 36px; height: 36px; border-radius: 12px; background: var(--tint); color: var(--on-tint); }
.avatar { border-radius: 50%; background: var(--selected); color: var(--on-selected); font-size: 0.8125rem; font-weight: 700; white-space: nowrap; }
.step-number { width: 32px; height: 32px; border-radius: 50%; font-size: 0.875rem; font-weight: 700; }

.badge { display: inline-block; flex: none; padding: 3px 10px; border-radius: 999px; background: var(--tint); color: var(--on-tint); font-size: 0.75rem; font-weight: 600; white-space: nowrap; }

.notice { display: flex; gap: 10px; padding: 12px 16px; border-radius: 16px; background: var(--tint); color: var(--on-tint); font-size: 0.875rem; }
.notice .icon { margin-top: 1px; }
.notice a { color: inherit; }

.card { --gutter: 24px; padding: var(--gutter); border: 1px solid var(--border); border-radius: 20px; background: var(--surface); box-shadow: var(--card-shadow); }
.card.flush { padding: 0; overflow: hidden; }
.card-title { display: flex; align-items: center; justify-content: space-between; gap: 12px; min-height: 60px; padding: 8px var(--gutter); border-bottom: 1px solid var(--divider); }
.card-title > a:not(.button), .card-title > .secondary { padding-block: 11px; font-size: 0.875rem; white-space: nowrap; }

.hero { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px 32px; padding: var(--gutter); background: var(--hero-gradient); color: var(--on-gradient); }
.hero h2 { font-size: 1.25rem; }
.hero p { opacity: 0.9; }
progress { flex: 0 1 280px; height: 8px; overflow: hidden; border: 0; border-radius: 4px; background: rgb(255 255 255 / 22%); appearance: none; }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { border-radius: 4px; background: var(--on-gradient); }
progress::-moz-progress-bar { background: var(--on-gradient); }

.rows > li + li { border-top: 1px solid var(--divider); }
.row { display: flex; align-items: center; gap: 14px; min-height: 64px; padding: 12px var(--gutter); color: inherit; font-weight: inherit; }
.row > .icon { color: var(--text-secondary); }
a.row:hover, a.row:active { background: var(--muted); }
a.row:focus-visible { outline-offset: -2px; }
.row-text { display: grid; flex: 1; min-width: 0; }
.row-text .secondary { font-size: 0.8125rem; font-weight: 400; }
.audit-row .row-text .identity { font-size: 0.75rem; }
.audit-row time { flex: none; margin-left: 16px; font-size: 0.8125rem; font-variant-numeric: tabular-nums; }
.check-row { align-items: start; }
.check-row .row-text { gap: 4px; justify-items: start; }
.check-row > .badge { margin-top: 6px; }
.check-row summary { padding-block: 12px; margin-block: -8px; cursor: pointer; font-size: 0.8125rem; font-weight: 600; }
.check-problem { padding: 8px 12px; border-radius: 12px; background: var(--tint); color: var(--on-tint); font-size: 0.8125rem; overflow-wrap: anywhere; }
.amount { flex: none; font-variant-numeric: tabular-nums; }
.member-access { display: grid; grid-template-columns: 96px 170px 96px; align-items: center; gap: 4px 12px; font-size: 0.8125rem; }

.tiles { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); }
.tile { display: flex; gap: 14px; padding: 20px; }
.tile > div { display: grid; align-content: start; }
.tile strong { font-size: 1.5rem; font-weight: 800; line-height: 1.3; letter-spacing: -0.02em; }
.tile .secondary { font-size: 0.8125rem; }

.facts { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); }
.facts dd { font-weight: 600; }

.empty-state { display: grid; justify-items: center; gap: 6px; padding: 48px 24px; text-align: center; }
.empty-state .tinted-icon { width: 64px; height: 64px; margin-bottom: 10px; border-radius: 50%; }
.empty-state .tinted-icon .icon { width: 28px; height: 28px; }
.empty-state p { max-width: 400px; text-wrap: balance; }
.empty-state .button { margin-top: 14px; }

.instructions { display: grid; gap: 24px; counter-reset: step; }
.instructions li { position: relative; display: grid; gap: 6px; padding-left: 44px; counter-increment: step; }
.instructions li::before { content: counter(step); position: absolute; top: -2px; left: 0; display: grid; place-items: center; width: 28px; height: 28px; border-radius: 50%; background: var(--selected); color: var(--on-selected); font-size: 0.8125rem; font-weight: 700; }
.instructions li:not(:last-child)::after { content: ""; position: absolute; top: 32px; bottom: -16px; left: 13px; width: 2px; background: var(--divider); }
.instructions h2 { font-size: 0.9375rem; }
.instructions p, .prose p { color: var(--text-secondary); font-size: 0.875rem; }
.instructions b, .prose b { color: var(--text); }
.scopes { display: flex; flex-wrap: wrap; gap: 6px; }
.prose { display: grid; gap: 8px; }
ul.prose { padding-left: 20px; list-style: disc; }

dialog { width: min(420px, 100% - 32px); padding: 28px 24px 24px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); color: inherit; box-shadow: var(--overlay-shadow); text-align: center; }
dialog::backdrop { background: rgb(0 0 0 / 50%); }
dialog .tinted-icon { width: 56px; height: 56px; margin: 0 auto 16px; border-radius: 50%; }
dialog .tinted-icon .icon { width: 26px; height: 26px; }
dialog h2 { margin-bottom: 6px; font-size: 1.25rem; }
dialog .actions { margin-top: 24px; }
dialog .inline-form { flex: 1; }
dialog .button { width: 100%; }

@media (max-width: 1100px) {
  .member-row { display: grid; grid-template-columns: auto minmax(0, 1fr) auto; row-gap: 6px; }
  .member-access { display: flex; flex-wrap: wrap; grid-area: 2 / 2 / auto / -1; }
}

@media (max-width: 600px) {
  .card { --gutter: 16px; }
  .row { gap: 8px 12px; }
  .row.wrapping { flex-wrap: wrap; }
  .row.wrapping .row-text { flex-basis: 70%; }
  .row.wrapping .row-text:first-child { flex-basis: 100%; }
  .row.wrapping > .actions { margin-left: 46px; gap: 0 4px; }
  .audit-row { display: grid; grid-template-columns: auto minmax(0, 1fr); align-items: start; row-gap: 2px; }
  .audit-row time { grid-column: 2; margin-left: 0; }
  .row:has(> .badge) { display: grid; grid-template-columns: auto minmax(0, 1fr) auto; row-gap: 6px; }
  .row > .badge { grid-area: 2 / 2; justify-self: start; }
  .tiles { gap: 12px; grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .tile { padding: 16px; }
  .tile:last-child { grid-column: 1 / -1; }
  .tile .tinted-icon { display: none; }
  progress { flex-grow: 1; }
}
