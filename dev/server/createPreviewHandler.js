const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_ROOT} = require('../../scripts/lib/settings');

/** Where Metro serves the development bundle. */
const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';

const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'src/assets/fonts');
const FONT_PATHS = [
  ...fs
    .readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.join(FONT_DIRECTORY, fileName)),
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
];

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
};

function getStaticUrl(filePath) {
  return `/static/${path.basename(filePath)}`;
}

function formatFontFace(fontPath) {
  const fontFamily = path.basename(fontPath, '.ttf');
  return `@font-face {font-family: '${fontFamily}'; src: url('${getStaticUrl(fontPath)}');}`;
}

function renderPage({apiBaseUrl, bundleUrl, isPanelVisible}) {
  return fs
    .readFileSync(path.join(PROJECT_ROOT, 'dev/index.html'), 'utf8')
    .replace('/* FONT_FACES */', FONT_PATHS.map(formatFontFace).join('\n'))
    .replace('%API_BASE_URL%', apiBaseUrl)
    .replace('%IS_PANEL_VISIBLE%', String(isPanelVisible))
    .replace('%BUNDLE_URL%', bundleUrl);
}

/** Serves the fonts, the stylesheet and `extraFilePaths` under /static, and the page at every other path. */
function createPreviewHandler(pageOptions, extraFilePaths = []) {
  const filePaths = [
    ...FONT_PATHS,
    path.join(PROJECT_ROOT, 'dev/preview.css'),
    ...extraFilePaths,
  ];
  return (request, response) => {
    const filePath = filePaths.find(file => getStaticUrl(file) === request.url);
    if (filePath) {
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
      fs.createReadStream(filePath).pipe(response);
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage(pageOptions));
    }
  };
}

module.exports = {BUNDLE_URL, createPreviewHandler, getStaticUrl};
