export const publicLink = {
  title: 'Public page',
  offHint: 'Off · a live page for the club’s TV',
  onHint: 'On · anyone with the link sees names and scores',
  offMessage:
    'A page that updates by itself, on the club’s TV or any phone. It needs no account.',
  onMessage:
    'Anyone with the link can follow names and scores. It doesn’t appear in search engines.',
  entrantNotice:
    'Anyone with the link will see players’ names and scores. Entrants can see that it’s on.',
  turnOn: 'Turn on public page',
  turnOff: 'Turn off',
  turnOffTitle: 'Turn off the public page?',
  turnOffMessage:
    'The link and its QR code stop working at once. Turning the page on again makes a new link.',
  turnedOff: 'Public page turned off',
  qrCode: 'QR code of the public page',
  share: 'Share link',
  open: 'Open',
  shareMessage: 'Follow {{name}} live',
};
