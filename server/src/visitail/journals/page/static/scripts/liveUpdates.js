import {
  appendEarlierVisits,
  getViewportTop,
  markDifferingZones,
  replaceContent,
} from './timeline.js';

const POLL_INTERVAL_MS = 15_000;
const REQUEST_TIMEOUT_MS = 12_000;
const PAGINATION_MARGIN = '400px';
const INACTIVE_LINK_STATUSES = [404, 410];

const journal = document.getElementById('journal').dataset;
const pagination = document.getElementById('pagination');
const newVisitButton = document.getElementById('new-visit-button');
const isFirstPage = !new URLSearchParams(location.search).has('before');

const paginationObserver = new IntersectionObserver(
  (entries) => {
    if (entries.at(-1).isIntersecting) enqueueTask(loadEarlierVisits);
  },
  { rootMargin: PAGINATION_MARGIN }
);

let taskQueue = Promise.resolve();
let isViewReported = false;
let newVisitId = '';

export function startLiveUpdates() {
  markDifferingZones(document);
  observePagination();
  if (!document.hidden) enqueueTask(reportView);
  setInterval(pollIfVisible, POLL_INTERVAL_MS);
  addEventListener('online', pollIfVisible);
  document.addEventListener('visibilitychange', () => {
    isViewReported = false;
    pollIfVisible();
  });
  addEventListener('scroll', hideButtonIfNewVisitReached);
  newVisitButton.addEventListener('click', () => {
    newVisitButton.hidden = true;
    document.getElementById(newVisitId)?.scrollIntoView({ block: 'center' });
  });
}

/** Tasks run one at a time, because each depends on the cursor that the previous one left. */
function enqueueTask(task) {
  taskQueue = taskQueue
    .then(task)
    .catch((error) => console.warn(`${task.name} failed; the next poll retries it`, error));
}

function pollIfVisible() {
  if (!document.hidden) enqueueTask(pollStatus);
}

/** Observing again repeats the callback when the element is still near the viewport. */
function observePagination() {
  paginationObserver.disconnect();
  paginationObserver.observe(pagination);
}

async function pollStatus() {
  const status = await (await sendRequest('/status')).json();
  const updatedLabel = document.getElementById('updated-label');
  if (updatedLabel) updatedLabel.textContent = status.updatedLabel;
  if (isFirstPage && status.version !== journal.version) await refreshLoadedVisits();
  observePagination();
  if (!isViewReported) await reportView();
}

async function reportView() {
  await sendRequest('/views', 'POST');
  isViewReported = true;
}

async function refreshLoadedVisits() {
  // The empty cursor of a fully loaded timeline sorts before every visit.
  const page = await fetchPage(`?through=${pagination.dataset.cursor}`);
  if (page.documentElement.lang !== document.documentElement.lang) {
    location.reload();
    return;
  }
  journal.version = page.getElementById('journal').dataset.version;
  const [addedVisit] = replaceContent(page);
  if (addedVisit && getViewportTop(addedVisit) < 0) announceNewVisit(addedVisit);
}

function announceNewVisit(visit) {
  newVisitId = visit.id;
  newVisitButton.hidden = false;
}

function hideButtonIfNewVisitReached() {
  if (newVisitButton.hidden) return;
  const visit = document.getElementById(newVisitId);
  newVisitButton.hidden = !visit || getViewportTop(visit) >= 0;
}

async function loadEarlierVisits() {
  if (!pagination.dataset.cursor) return;
  appendEarlierVisits(await fetchPage(`?before=${pagination.dataset.cursor}`));
  observePagination();
}

async function fetchPage(query) {
  const html = await (await sendRequest(query)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  markDifferingZones(page);
  return page;
}

async function sendRequest(pathSuffix, method = 'GET') {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(journal.path + pathSuffix, { method, signal });
  // The reload replaces the journal with the "no longer available" page.
  if (INACTIVE_LINK_STATUSES.includes(response.status)) location.reload();
  if (!response.ok) throw new Error(`${method} ${pathSuffix} returned ${response.status}`);
  return response;
}
