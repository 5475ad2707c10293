.button, .icon-button { display: inline-flex; flex: none; align-items: center; justify-content: center; gap: 8px; min-height: 44px; padding: 0 18px; border: 1px solid var(--button-border); border-radius: 999px; background: var(--surface); color: var(--text); font: inherit; font-size: 0.875rem; font-weight: 600; white-space: nowrap; cursor: pointer; }
.button:hover, .icon-button:hover { background: var(--muted); }
.button:active, .icon-button:active { opacity: 0.75; }
.button:disabled, .button[aria-disabled] { opacity: 0.55; pointer-events: none; }
.button.primary-solid, .button.danger-solid { border: 0; background: var(--action-gradient); color: var(--on-gradient); }
.button.danger-solid { background: var(--danger-fill); }
.button.primary-solid:hover, .button.danger-solid:hover { filter: brightness(0.93); }
.button.quiet { padding-inline: 12px; border-color: transparent; color: var(--primary); }
.button.quiet:not(:hover) { background: none; }
.button.danger-outline, .button.danger-text { color: var(--danger); }
.icon-button { width: 44px; padding: 0; border: 0; color: var(--text-secondary); }

.form { display: grid; gap: 20px; grid-template-columns: minmax(0, 1fr); }
.field-grid { display: grid; gap: 20px 12px; grid-template-columns: repeat(2, minmax(0, 1fr)); }
.field { min-width: 0; margin: 0; padding: 0; border: 0; }
.field > label, .field > legend { display: block; margin-bottom: 6px; padding: 0; font-size: 0.8125rem; font-weight: 600; }
.field .form { gap: 8px; }
.field-hint, .field-error { display: flex; gap: 6px; color: var(--text-secondary); font-size: 0.8125rem; }
.field > .field-hint, .field > .field-error { margin-top: 6px; }
.field-error { color: var(--danger); font-weight: 500; }
.field-hint .icon, .field-error .icon { width: 15px; height: 15px; margin-top: 2px; }

/* 16 px, because iOS zooms in on a field with smaller text. */
input:not([type="radio"], [type="checkbox"]), select, textarea { display: block; width: 100%; min-width: 0; min-height: 44px; padding: 9px 14px; border: 1px solid var(--field-border); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-size: 1rem; }
input:not([type="radio"], [type="checkbox"]):focus, select:focus, textarea:focus { border-color: var(--primary); outline: 1px solid var(--primary); outline-offset: -2px; box-shadow: 0 0 0 4px var(--focus-ring); }
.field > :is(input, select, textarea)[aria-invalid] { --focus-ring: var(--invalid-ring); border-color: var(--danger); outline-color: var(--danger); }
::placeholder { color: var(--text-secondary); }
textarea { resize: vertical; }
select { padding-right: 30px; background: url("select-arrow.svg") right 10px center / 16px no-repeat var(--surface); text-overflow: ellipsis; appearance: none; }
.field > input.code-input { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.4em; text-align: center; }
/* Not type="password": a password manager would offer to store the value. */
.masked { -webkit-text-security: disc; }

.choices { display: grid; gap: 8px; }
.choices.side-by-side { grid-template-columns: repeat(auto-fit, minmax(190px, 1fr)); }
.choice { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 10px 14px; border: 1px solid var(--border); border-radius: 14px; cursor: pointer; }
.choice:hover { background: var(--muted); }
.choice:has(:checked) { border-color: var(--primary); background: var(--selected); }
.choice:has(:disabled) { background: none; cursor: not-allowed; }
.choice input { display: grid; flex: none; place-items: center; width: 20px; height: 20px; margin: 0; border: 1.5px solid var(--field-border); border-radius: 6px; background: var(--surface); appearance: none; }
.choice input[type="radio"] { border-radius: 50%; }
.choice input[type="radio"]:checked { border: 6px solid var(--primary); }
.choice input[type="checkbox"]:checked { border-color: var(--primary); background: var(--primary); }
.choice input[type="checkbox"]:checked::after { content: ""; width: 6px; height: 11px; border: solid var(--surface); border-width: 0 2px 2px 0; transform: translateY(-1px) rotate(45deg); }
.choice strong { font-size: 0.875rem; }
.choices.scrolling { grid-auto-rows: max-content; gap: 0; max-height: 336px; overflow-y: auto; border: 1px solid var(--border); border-radius: 14px; }
.choices.scrolling .choice { border-width: 0 0 1px; border-color: var(--divider); border-radius: 0; }

form:not(:has([data-money]:checked)) .currency-field,
form:not(:has([data-admin]:checked)) .admin-access,
form:has([data-admin]:checked) .limited-access,
form:has([name="account_access"][value="all"]:checked) .account-selection { display: none; }

.filters { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)) repeat(2, 148px) auto; align-items: start; gap: 12px; padding-block: 16px; }
.filters .button { margin-top: 25.5px; }

@media (pointer: fine) {
  .filters .field > :is(input, select) { padding-left: 12px; font-size: 0.875rem; }
}

@media (max-width: 1240px) {
  .filters { grid-template-columns: repeat(3, minmax(0, 1fr)); }
}

@media (max-width: 600px) {
  .filters { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .filters > :first-child, .filters .button { grid-column: 1 / -1; margin-top: 0; }
  .field-grid > :nth-child(-n + 2) { grid-column: 1 / -1; }
  .form-actions .button { flex: 1 1 100%; }
}
