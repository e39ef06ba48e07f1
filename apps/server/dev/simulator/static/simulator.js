const REFRESH_INTERVAL_MS = 3000;

function readFields(form) {
  const entries = [...new FormData(form)].filter(([, value]) => value !== '');
  return Object.fromEntries(
    entries.map(([name, value]) => [name, 'money' in form.elements[name].dataset ? Math.round(value * 100) : value]),
  );
}

async function postForm(form) {
  try {
    const response = await fetch(form.getAttribute('action'), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(readFields(form)),
    });
    const { message } = await response.json();
    return { isSuccess: response.ok, message };
  } catch {
    return { isSuccess: false, message: 'The server did not answer.' };
  }
}

async function submitForm(event) {
  event.preventDefault();
  const form = event.target;
  const button = form.querySelector('button');
  const output = form.querySelector('output');

  button.disabled = true;
  const { isSuccess, message } = await postForm(form);
  button.disabled = false;

  output.textContent = message ?? 'Done.';
  output.classList.toggle('tone-success', isSuccess);
  output.classList.toggle('tone-danger', !isSuccess);
  output.hidden = false;
  await refreshLiveRegions();
}

// A region is replaced only when the server's markup changed, so that a selection or a shown reply survives.
const markupByRegionName = new Map(
  [...document.querySelectorAll('[data-live]')].map((region) => [region.dataset.live, region.innerHTML]),
);

async function refreshLiveRegions() {
  const response = await fetch(location.pathname).catch(() => null);
  if (!response?.ok) {
    return;
  }
  const freshPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const freshRegion of freshPage.querySelectorAll('[data-live]')) {
    const regionName = freshRegion.dataset.live;
    if (markupByRegionName.get(regionName) !== freshRegion.innerHTML) {
      markupByRegionName.set(regionName, freshRegion.innerHTML);
      document.querySelector(`[data-live="${regionName}"]`).replaceWith(freshRegion);
    }
  }
}

document.addEventListener('submit', submitForm);
setInterval(() => document.hidden || refreshLiveRegions(), REFRESH_INTERVAL_MS);
