import {createHash} from 'node:crypto';
import {counted, handNames} from '../../rules/labels';
import {isBlank} from '../../rules/text';
import {script} from './script';
import {style} from './style';

const hashOf = (source: string) =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const pageHeaders = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `script-src ${hashOf(script)}`,
    `style-src ${hashOf(style)}`,
    'img-src blob: data:',
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

const page = (header: string, main: string) => /* html */ `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<title>Send photos of your palms</title>
<link rel="icon" href="data:,">
<style>${style}</style>
</head>
<body>
<header><div>${header}</div></header>
<main>${main}</main>
</body>
</html>`;

const handSection = (hand: 'left' | 'right') => /* html */ `
<section>
  <h2>${handNames[hand]}</h2>
  <ul></ul>
  <label class="add">Add ${hand} hand photos
    <input type="file" name="${hand}" multiple accept="image/*,.heic,.heif">
  </label>
</section>`;

/** The page of an active link. Of the practice's records, it shows the display name alone. */
export const uploadPage = (displayName: string, slots: number) =>
  page(
    `<p>Send photos of your palms to</p>
<h1 dir="auto">${isBlank(displayName) ? 'your palmist' : escaped(displayName)}</h1>`,
    /* html */ `
<section>
  <h2>You can send up to ${counted(slots, 'photo')}</h2>
  <p>Hold your open palm flat in daylight, without flash, and fill the picture from wrist to fingertips.</p>
  <noscript><p>Turn on JavaScript, or open this link in another browser.</p></noscript>
</section>
${handSection('left')}
${handSection('right')}
<footer data-slots="${slots}">
  <p id="summary" role="status"></p>
  <button id="send" disabled>Send photos</button>
</footer>
<template><li>
  <span class="preview"><img alt="" decoding="async"></span>
  <div><p class="name"></p><p class="result" aria-live="polite"></p><progress></progress></div>
  <button>×</button>
</li></template>
<script>${script}</script>`,
  );

/** The page of a link that takes no more photos. */
export const closedPage = (reason: string) =>
  page(
    '<h1>Send photos of your palms</h1>',
    `<section><h2>${escaped(reason)}</h2><p>To send photos, ask your palmist for a new link.</p></section>`,
  );
