/* Keeps a public page current and, on a TV, rotates through the panels that do not fit. */
/* eslint-env browser */

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 10000;
const ROTATION_INTERVAL_MS = 12000;
const MAX_ZOOM = 1.35;
// The number of rounds side by side that leaves room for full names at zoom 1.
const FULL_WIDTH_ROUND_COUNT = 4.5;

const content = document.getElementById('content');
const connectionWarning = document.getElementById('connection-warning');
// Must equal the media query in layout.css.
const tvLayout = window.matchMedia(
  '(min-width: 900px) and (min-height: 500px)',
);
const pagerStates = {
  main: {pageIndex: 0, isPinned: false},
  aside: {pageIndex: 0, isPinned: false},
};
let currentHtml = '';

/** Groups consecutive `panels` into pages that are at most `maximumHeight` pixels high. */
function groupPanels(panels, maximumHeight) {
  const pages = [];
  let pageTop = -Infinity;
  for (const panel of panels) {
    const {top, bottom} = panel.getBoundingClientRect();
    if (bottom - pageTop > maximumHeight) {
      pages.push([]);
      pageTop = top;
    }
    pages[pages.length - 1].push(panel);
  }
  return pages;
}

/** Returns the factor by which `panels` can grow within `maximumHeight` pixels. */
function calculateZoom(panels, maximumHeight) {
  const top = panels[0].getBoundingClientRect().top;
  const bottom = panels[panels.length - 1].getBoundingClientRect().bottom;
  const roundCount = Math.max(
    ...panels.map(panel => panel.querySelectorAll('.round').length),
  );
  const heightZoom = (0.95 * maximumHeight) / (bottom - top);
  return Math.max(
    1,
    Math.min(MAX_ZOOM, heightZoom, FULL_WIDTH_ROUND_COUNT / roundCount),
  );
}

/** The button shows page `pageIndex` and stops the rotation; a second press resumes it. */
function createPageButton(pager, pageIndex) {
  const state = pagerStates[pager.dataset.pager];
  const isCurrent = state.pageIndex === pageIndex;
  const button = document.createElement('button');
  button.setAttribute(
    'aria-label',
    `${content.dataset.pageLabel} ${pageIndex + 1}`,
  );
  button.setAttribute('aria-current', String(isCurrent));
  button.setAttribute('aria-pressed', String(isCurrent && state.isPinned));
  button.addEventListener('click', () => {
    state.isPinned = !(isCurrent && state.isPinned);
    state.pageIndex = pageIndex;
    layOutPager(pager);
    pager.querySelectorAll('button')[pageIndex].focus();
  });
  return button;
}

function layOutPager(pager) {
  const state = pagerStates[pager.dataset.pager];
  const container = pager.querySelector('.panels');
  const buttonBar = pager.querySelector('.page-buttons');
  const panels = Array.from(container.children);
  panels.forEach(panel => (panel.hidden = false));
  buttonBar.textContent = '';
  container.classList.remove('fitted');
  if (!tvLayout.matches) {
    return [];
  }
  const pages = groupPanels(panels, container.clientHeight);
  state.pageIndex %= pages.length;
  panels.forEach(
    panel => (panel.hidden = !pages[state.pageIndex].includes(panel)),
  );
  const zoom = calculateZoom(pages[state.pageIndex], container.clientHeight);
  container.style.setProperty('--zoom', zoom);
  container.classList.add('fitted');
  if (pages.length > 1) {
    buttonBar.append(
      ...pages.map((_page, index) => createPageButton(pager, index)),
    );
  }
  return pages;
}

function layOutPagers() {
  content.querySelectorAll('[data-pager]').forEach(layOutPager);
}

/** Advances to the next page that has a panel which is not idle. */
function rotatePager(pager) {
  const state = pagerStates[pager.dataset.pager];
  if (state.isPinned) {
    return;
  }
  const activeIndexes = layOutPager(pager)
    .map((page, index) => ({page, index}))
    .filter(({page}) => page.some(panel => !panel.classList.contains('idle')))
    .map(({index}) => index);
  state.pageIndex =
    activeIndexes.find(index => index > state.pageIndex) ||
    activeIndexes[0] ||
    0;
  layOutPager(pager);
}

function replaceContent(html) {
  const scrollOffsets = Array.from(
    content.querySelectorAll('.bracket'),
    item => item.scrollLeft,
  );
  // The server has escaped all user text, and the content security policy blocks inline scripts.
  content.innerHTML = html;
  content.querySelectorAll('.bracket').forEach((bracket, index) => {
    bracket.scrollLeft = scrollOffsets[index] || 0;
  });
  currentHtml = html;
  layOutPagers();
}

async function refreshContent() {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(content.dataset.url, {
      signal: controller.signal,
    });
    const html = await response.text();
    if (response.status === 404) {
      window.location.reload();
    } else if (response.ok && html !== currentHtml) {
      replaceContent(html);
    }
    connectionWarning.hidden = response.ok;
  } catch (error) {
    connectionWarning.hidden = false;
  } finally {
    clearTimeout(timeoutId);
  }
}

async function pollContent() {
  if (!document.hidden) {
    await refreshContent();
  }
  setTimeout(pollContent, POLL_INTERVAL_MS);
}

layOutPagers();
document.fonts.ready.then(layOutPagers);
window.addEventListener('resize', layOutPagers);
setInterval(
  () => content.querySelectorAll('[data-pager]').forEach(rotatePager),
  ROTATION_INTERVAL_MS,
);
setTimeout(pollContent, POLL_INTERVAL_MS);
