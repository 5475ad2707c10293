const REFRESH_INTERVAL_MS = 2000;
const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

function storeTimezone() {
  const timezone = encodeURIComponent(Intl.DateTimeFormat().resolvedOptions().timeZone);
  document.cookie = `countersign_timezone=${timezone}; path=/console; max-age=${COOKIE_MAX_AGE_SECONDS}; samesite=lax`;
}

/** Replaces the element with data-refresh by its current version, for as long as the server keeps that attribute. */
async function refreshRegion() {
  const region = document.querySelector("[data-refresh]");
  if (!region) return;
  try {
    if (document.hidden || region.contains(document.activeElement)) return;
    const response = await fetch(location.href);
    if (response.status >= 500) return;
    const page = new DOMParser().parseFromString(await response.text(), "text/html");
    const currentRegion = page.getElementById(region.id);
    if (currentRegion) region.replaceWith(currentRegion);
    else location.reload();
  } catch {
    // The network failed: the region keeps its content until the next attempt.
  } finally {
    setTimeout(refreshRegion, REFRESH_INTERVAL_MS);
  }
}

function selectRolePermissions(roleInput) {
  const permissions = roleInput.dataset.permissions.split(" ");
  for (const checkbox of roleInput.form.querySelectorAll("[name=permissions]")) {
    checkbox.checked = permissions.includes(checkbox.value);
  }
}

function filterChoices(searchInput) {
  const normalizeText = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").trim().toLowerCase();
  for (const choice of document.getElementById(searchInput.dataset.filter).children) {
    choice.hidden = !normalizeText(choice.textContent).includes(normalizeText(searchInput.value));
  }
}

/** Prevents a second submission while the first one is in progress. */
function markFormBusy(event) {
  const { target: form, submitter } = event;
  if (form.method !== "post" || !submitter) return;
  if (form.querySelector("[aria-disabled]")) return event.preventDefault();
  submitter.ariaDisabled = "true";
  if (submitter.dataset.busyLabel) submitter.textContent = submitter.dataset.busyLabel;
}

/** On a phone the sections are one row that scrolls sideways. */
function centerCurrentSection() {
  const link = document.querySelector("nav [aria-current]");
  link?.parentElement.scrollTo({ left: link.offsetLeft - (window.innerWidth - link.offsetWidth) / 2 });
}

/** Print stays disabled until the chosen month has replaced the one on the page. */
function showReportMonth({ form }) {
  form.querySelector("[data-print]").disabled = true;
  form.requestSubmit();
}

function closeSwitcher() {
  document.querySelector(".switcher")?.removeAttribute("open");
}

document.addEventListener("click", ({ target }) => {
  const dialogId = target.closest("[data-dialog]")?.dataset.dialog;
  if (dialogId) document.getElementById(dialogId).showModal();
  if (target.closest("[data-print]")) window.print();
  if (!target.closest(".switcher")) closeSwitcher();
});
document.addEventListener("keydown", (event) => {
  if (event.key === "Escape") closeSwitcher();
  if (event.key === "Enter" && event.target.matches("[data-filter]")) event.preventDefault();
});
document.addEventListener("input", ({ target }) => {
  if (target.matches("[data-permissions]")) selectRolePermissions(target);
  if (target.matches("[data-filter]")) filterChoices(target);
});
document.addEventListener("change", ({ target }) => {
  if (target.matches("[data-report-month]")) showReportMonth(target);
});
document.addEventListener("submit", markFormBusy);
// A page restored by the Back button would still have its busy state.
window.addEventListener("pageshow", (event) => event.persisted && location.reload());

storeTimezone();
centerCurrentSection();
document.querySelector("[aria-invalid], fieldset:has(> .field-error) input")?.focus();
setTimeout(refreshRegion, REFRESH_INTERVAL_MS);
