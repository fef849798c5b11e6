const INDEX_STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

const dialog = document.getElementById('viewer');
const track = document.getElementById('viewer-track');
const previousButton = document.getElementById('viewer-previous');
const nextButton = document.getElementById('viewer-next');
const downloadLink = document.getElementById('viewer-download');

let photoLinks = [];
let currentIndex = 0;

/** Swiping is the track's native scroll snapping, and zooming is the browser's own. */
export function initializeViewer() {
  document.getElementById('timeline').addEventListener('click', handleTimelineClick);
  document.getElementById('viewer-close').addEventListener('click', () => dialog.close());
  previousButton.addEventListener('click', () => showPhoto(currentIndex - 1));
  nextButton.addEventListener('click', () => showPhoto(currentIndex + 1));
  dialog.addEventListener('keydown', handleKeyDown);
  track.addEventListener('scroll', handleTrackScroll);
}

function handleTimelineClick(event) {
  const photoLink = event.target.closest('.photos a');
  if (!photoLink || event.metaKey || event.ctrlKey || event.shiftKey) return;
  event.preventDefault();
  photoLinks = [...photoLink.closest('.photos').querySelectorAll('a')];
  track.replaceChildren(...photoLinks.map(createSlide));
  document.getElementById('viewer-caption').textContent = photoLink.dataset.caption;
  dialog.showModal();
  showPhoto(photoLinks.indexOf(photoLink));
}

function handleKeyDown(event) {
  const indexStep = INDEX_STEPS_BY_KEY[event.key];
  if (!indexStep) return;
  event.preventDefault();
  showPhoto(currentIndex + indexStep);
}

function handleTrackScroll() {
  const index = Math.round(track.scrollLeft / track.clientWidth);
  if (index !== currentIndex && photoLinks[index]) updateControls(index);
}

function createSlide(photoLink) {
  const thumbnail = photoLink.querySelector('img');
  const slide = new Image();
  slide.loading = 'lazy';
  slide.alt = thumbnail.alt;
  slide.src = photoLink.href;
  // The thumbnail stands in until the full photo has loaded.
  slide.style.backgroundImage = `url("${thumbnail.currentSrc || thumbnail.src}")`;
  return slide;
}

function showPhoto(index) {
  if (!photoLinks[index]) return;
  track.scrollLeft = index * track.clientWidth;
  updateControls(index);
}

function updateControls(index) {
  const photoLink = photoLinks[index];
  currentIndex = index;
  document.getElementById('viewer-position').textContent = photoLink.querySelector('img').alt;
  downloadLink.href = photoLink.href;
  downloadLink.download = photoLink.dataset.fileName;
  // A `disabled` button would drop the keyboard focus.
  previousButton.setAttribute('aria-disabled', index === 0);
  nextButton.setAttribute('aria-disabled', index === photoLinks.length - 1);
}
