/** Merges a fetched copy of the page into the document. */

const timeline = document.getElementById('timeline');
const pagination = document.getElementById('pagination');

export function markDifferingZones(page) {
  for (const zone of page.querySelectorAll('.zone')) {
    const readerOffsetMinutes = -new Date(zone.dataset.instant).getTimezoneOffset();
    zone.classList.toggle('differs', Number(zone.dataset.offsetMinutes) !== readerOffsetMinutes);
  }
}

export function appendEarlierVisits(page) {
  // A day that spans two pages has its heading in both.
  timeline.append(...getEntries(page).filter((entry) => !document.getElementById(entry.id)));
  updatePagination(page);
}

/** Returns the visits that the document did not have before. */
export function replaceContent(page) {
  const entries = getEntries(page);
  const addedVisits = entries.filter(
    (entry) => entry.matches('.visit') && !document.getElementById(entry.id)
  );
  const anchor = findScrollAnchor(page);

  document.title = page.title;
  document.documentElement.dataset.accent = page.documentElement.dataset.accent;
  document.getElementById('header').replaceChildren(...page.getElementById('header').childNodes);
  reconcileEntries(entries);
  updatePagination(page);

  if (anchor) scrollBy(0, getViewportTop(document.getElementById(anchor.id)) - anchor.top);
  return addedVisits;
}

export function getViewportTop(element) {
  return element.getBoundingClientRect().top;
}

function getEntries(page) {
  return [...page.getElementById('timeline').children];
}

/** While the top of the timeline is visible there is no anchor, so a new visit appears in view. */
function findScrollAnchor(page) {
  if (getViewportTop(timeline) >= 0) return null;
  const visit = [...timeline.querySelectorAll('.visit')].find(
    (element) => element.getBoundingClientRect().bottom > 0 && page.getElementById(element.id)
  );
  return visit ? { id: visit.id, top: getViewportTop(visit) } : null;
}

/** An unchanged entry keeps its element, and with it its loaded photos, focus and selection. */
function reconcileEntries(fetchedEntries) {
  const entries = fetchedEntries.map((entry) => {
    const currentEntry = document.getElementById(entry.id);
    return currentEntry?.isEqualNode(entry) ? currentEntry : entry;
  });
  for (const currentEntry of [...timeline.children]) {
    if (!entries.includes(currentEntry)) currentEntry.remove();
  }
  entries.forEach((entry, index) => {
    const entryAtIndex = timeline.children.item(index);
    if (entryAtIndex !== entry) timeline.insertBefore(entry, entryAtIndex);
  });
}

function updatePagination(page) {
  const fetchedPagination = page.getElementById('pagination');
  pagination.dataset.cursor = fetchedPagination.dataset.cursor;
  pagination.replaceChildren(...fetchedPagination.childNodes);
}
