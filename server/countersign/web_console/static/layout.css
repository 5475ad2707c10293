/* Page frames. Below 860 px the sidebar becomes a top bar. */

.stack { display: grid; gap: 20px; grid-template-columns: minmax(0, 1fr); align-content: start; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.pagination { justify-content: end; }
.columns { display: grid; gap: 20px; grid-template-columns: minmax(0, 7fr) minmax(0, 5fr); align-items: start; }
.sticky { position: sticky; top: 24px; }

.skip-link { position: absolute; z-index: 3; top: -60px; left: 12px; padding: 12px; border-radius: 12px; background: var(--surface); }
.skip-link:focus { top: 12px; }

.brand { display: flex; align-items: center; gap: 10px; color: inherit; font-size: 1.125rem; font-weight: 800; letter-spacing: -0.02em; }

.sidebar-layout { display: grid; grid-template-columns: 264px minmax(0, 1fr); min-height: 100dvh; background: linear-gradient(to right, var(--surface) 263px, var(--border) 263px 264px, transparent 264px); }
.sidebar-layout > main { width: 100%; max-width: 1120px; margin-inline: auto; padding: 36px 40px 64px; }
.sidebar-layout > main.narrow { max-width: 780px; }

.sidebar { position: sticky; z-index: 2; top: 0; display: flex; flex-direction: column; gap: 16px; height: 100dvh; padding: 20px 16px 12px; }
.sidebar .brand { padding: 4px 8px; }
.sidebar .row-text > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.sidebar .row-text strong { font-size: 0.875rem; }
.sidebar nav { display: grid; gap: 2px; }
.sidebar nav a, .menu a, .profile > a, .switcher summary { display: flex; align-items: center; gap: 10px; min-height: 44px; padding: 6px 12px; border-radius: 12px; color: var(--text); font-weight: 500; }
.sidebar nav a { color: var(--text-secondary); white-space: nowrap; }
.sidebar nav a:hover, .menu a:hover, .profile > a:hover, .switcher summary:hover { background: var(--muted); color: var(--text); }
.sidebar nav a[aria-current] { background: var(--selected); color: var(--on-selected); font-weight: 600; }

.switcher { position: relative; min-width: 0; }
.switcher summary { padding: 8px 10px; border: 1px solid var(--border); border-radius: 16px; cursor: pointer; list-style: none; }
.switcher summary::-webkit-details-marker { display: none; }
.switcher .avatar { border-radius: 10px; }
.switcher .icon { color: var(--text-secondary); }
.menu { position: absolute; z-index: 1; top: calc(100% + 6px); width: max(100%, 280px); max-height: 60dvh; overflow-y: auto; padding: 6px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); box-shadow: var(--overlay-shadow); font-size: 0.875rem; }

.profile { display: flex; align-items: center; margin-top: auto; padding-top: 12px; border-top: 1px solid var(--divider); }
.profile > a { flex: 1; min-width: 0; padding-inline: 8px; }

.page-header { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 12px 24px; margin-bottom: 4px; }
.page-header > :first-child { display: grid; flex: 1 1 280px; gap: 4px; justify-items: start; }
.page-header .actions:not(:has(*)) { display: none; }
.back-link { display: flex; align-items: center; gap: 2px; min-height: 44px; margin: -12px 0 -6px -4px; font-size: 0.875rem; }

.card-layout { display: grid; grid-template-columns: minmax(0, 440px); align-content: start; justify-content: center; gap: 24px; min-height: 100dvh; padding: 72px 16px 40px; background: var(--auth-gradient) top / 100% 300px no-repeat; }
.card-layout > header { justify-self: center; margin-bottom: 12px; color: var(--on-gradient); }
.card-layout .brand { font-size: 1.5rem; }
.card-layout .brand img { width: 40px; height: 40px; border-radius: 11px; box-shadow: 0 0 0 1px rgb(255 255 255 / 35%); }
.card-layout > main { padding: 32px; border-radius: 24px; box-shadow: var(--overlay-shadow); }
.card-layout .button { width: 100%; min-height: 48px; }
.card-layout .button.quiet { min-height: 44px; margin-block: -10px; }
.card-layout > footer, .card-heading { text-align: center; }
.card-heading p { margin-top: 6px; text-wrap: balance; }

@media (max-width: 1100px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
  .sticky { position: static; }
}

@media (max-width: 860px) {
  .sidebar-layout { display: block; background: none; }
  .sidebar-layout > main { gap: 16px; padding: 24px 16px 48px; }
  .sidebar { position: relative; display: grid; grid-template-columns: auto minmax(0, 1fr) auto; align-items: center; gap: 8px; height: auto; padding: 8px 8px 8px 16px; border-bottom: 1px solid var(--border); background: var(--surface); }
  .sidebar .brand { gap: 0; min-height: 44px; padding: 0; font-size: 0; }
  .sidebar nav { display: flex; grid-area: 2 / 1 / auto / -1; margin-inline: -16px -8px; padding-inline: 12px; overflow-x: auto; scrollbar-width: none; }
  .sidebar nav a { gap: 6px; padding-inline: 14px; border-radius: 999px; font-size: 0.875rem; }
  .sidebar nav .icon, .switcher .avatar, .switcher summary .secondary, .profile .row-text { display: none; }
  .switcher summary { width: fit-content; max-width: 100%; padding-inline: 6px; border: 0; }
  .menu { left: -40px; }
  .profile { grid-area: 1 / 3; margin: 0; padding: 0; border: 0; }
  .profile > a { padding: 4px; }
  .card-layout { padding-top: 48px; }
  .card-layout > main { padding: 28px 20px; }
}
