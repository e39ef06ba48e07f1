const COUNT_REFRESH_INTERVAL_MS = 10_000;
const REGION_REFRESH_INTERVAL_MS = 3_000;

/** Ignores a second submission of a form whose first submission is still in flight. */
function preventDoubleSubmission(event) {
  const form = event.target;
  if (form.method !== 'post') return;
  if (form.hasAttribute('aria-busy')) event.preventDefault();
  form.setAttribute('aria-busy', 'true');
}

/** Re-enables forms when the page is restored from the back-forward cache. */
function resetBusyForms() {
  for (const form of document.querySelectorAll('form[aria-busy]')) form.removeAttribute('aria-busy');
}

function submitOnShortcut(event) {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) event.target.form.requestSubmit();
}

/** Returns null while the tab is hidden, the server is unreachable or the session has ended. */
async function fetchInBackground(url) {
  if (document.hidden) return null;
  const options = { headers: { 'X-Background-Refresh': 'true' }, redirect: 'manual' };
  const response = await fetch(url, options).catch(() => null);
  return response?.ok ? response : null;
}

async function refreshWaitingCounts() {
  const response = await fetchInBackground(document.querySelector('[data-counts-url]').dataset.countsUrl);
  if (!response) return;

  const counts = await response.json();
  for (const badge of document.querySelectorAll('[data-count-of]')) {
    const count = counts[badge.dataset.countOf];
    badge.hidden = !count;
    badge.firstElementChild.textContent = count;
  }
}

/** A region's CSRF token differs in every response, so it is left out of the comparison. */
function serializeRegion(region) {
  return region.innerHTML.replaceAll(/name="csrf_token" value="[^"]*"/g, '');
}

/** Replaces each `data-live-region` whose content changed. The rest of the page, and a typed reply, stay as they are. */
async function refreshLiveRegions() {
  const regions = document.querySelectorAll('[data-live-region]');
  const response = regions.length > 0 && (await fetchInBackground(location.href));
  if (!response) return;

  const freshPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of regions) {
    const freshRegion = freshPage.getElementById(region.id);
    if (serializeRegion(freshRegion) !== serializeRegion(region)) region.replaceChildren(...freshRegion.childNodes);
  }
}

function schedulePolling(refresh, intervalMs) {
  setTimeout(() => refresh().finally(() => schedulePolling(refresh, intervalMs)), intervalMs);
}

document.querySelector('.navigation [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.addEventListener('submit', preventDoubleSubmission);
window.addEventListener('pageshow', resetBusyForms);
document.querySelector('[data-submit-shortcut]')?.addEventListener('keydown', submitOnShortcut);
document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
schedulePolling(refreshWaitingCounts, COUNT_REFRESH_INTERVAL_MS);
schedulePolling(refreshLiveRegions, REGION_REFRESH_INTERVAL_MS);
