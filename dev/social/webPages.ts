import { Router } from 'express';
import { htmlPage } from './htmlPage';

// A frame cannot see where a page leads, as a web view can, so these pages tell it.
const REPORT_LINKS = `<script>
  addEventListener('click', event => {
    const link = event.target.closest('a');
    if (link && parent !== window) {
      event.preventDefault();
      parent.postMessage({ follow: link.href }, '*');
    }
  });
</script>`;

const CHART = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 320 180">
  <rect width="320" height="180" fill="#0A0A0A"/>
  <path d="M0 30h320M0 58h320M0 76h320M0 90h320M0 104h320M0 124h320M0 150h320" stroke="#D6A832" stroke-width="0.5"/>
  <path d="M10 138 40 150 70 112 95 122 130 70 155 84 195 30 230 72 248 60 280 104 310 88" fill="none" stroke="#19C37D" stroke-width="2"/>
</svg>`;

const BACK = '<p><a href="/web/">Front page</a></p>';

const PAGES = {
  '/': [
    'Sample Market Pages',
    `<p>A few made-up pages for trying the browser.</p>
<ul>
  <li><a href="/web/retracements">Reading a retracement</a></li>
  <li><a href="/web/glossary" target="_blank">Glossary, in a new window</a></li>
  <li><a href="/web/dropped">A page that fails to load</a></li>
  <li><a href="tel:0">A phone link, which is blocked</a></li>
</ul>`,
  ],
  '/retracements': [
    'Reading a retracement',
    `<img src="/web/chart.svg" alt="A made-up price line with levels">
<p>A price that rose from 100 to 200 has given back half of its move at 150, and 61.8% of it at 138.20.</p>${BACK}`,
  ],
  '/glossary': [
    'Glossary',
    `<p><b>Swing high</b>: the top of a move.</p><p><b>Swing low</b>: its bottom.</p>${BACK}`,
  ],
  '/privacy': [
    'Sample privacy policy',
    '<p>A release links to its publisher’s own policy here.</p>',
  ],
  '/profile': [
    'Sample profile',
    `<p>Nobody is behind this account.</p>${BACK}`,
  ],
};

export function createWebPages(): Router {
  const routes = Router()
    .get('/chart.svg', (_request, response) => response.type('svg').send(CHART))
    .get('/dropped', (_request, response) => response.destroy());
  for (const [path, [title, body]] of Object.entries(PAGES)) {
    routes.get(path, (_request, response) =>
      response.send(htmlPage(title, body + REPORT_LINKS)),
    );
  }
  return routes;
}
