import {limits} from '../../rules/limits';
import {photoRefusals} from '../../rules/photos';

/**
 * Runs in the client's browser as written, so it keeps to syntax that old Android phones know.
 * A photo is ready, sending, sent, failed (worth another try) or refused.
 */
export const script = /* js */ `
'use strict';
const STALL_MS = 90000;
const photos = [];
const send = document.getElementById('send');
const summary = document.getElementById('summary');
const footer = document.querySelector('footer');
const count = state => photos.filter(photo => photo.state === state).length;
const counted = n => n + (n === 1 ? ' photo' : ' photos');

function show(photo, state, message) {
  photo.state = photo.row.className = state;
  photo.row.querySelector('.result').textContent = message;
  photo.row.querySelector('progress').hidden = state !== 'sending';
  photo.row.querySelector('button').hidden = state === 'sending' || state === 'sent';
  summarise();
}

function summarise() {
  const unsent = count('failed') + count('refused');
  const settled = count('sending') + count('ready') === 0;
  send.disabled = count('sending') > 0 || count('ready') + count('failed') === 0;
  send.textContent = settled && count('failed') ? 'Try again' : 'Send photos';
  const extra = count('ready') + count('sending') + count('sent') - footer.dataset.slots;
  footer.className = photos.length > 0 ? 'needed' : '';
  summary.textContent = extra > 0 && count('ready') > 0 && count('sending') === 0
    ? 'That is ' + counted(extra) + ' too many for this link. Remove some before you send.'
    : !settled || photos.length === 0 ? ''
    : unsent ? counted(count('sent')) + ' sent, ' + unsent + ' not sent.'
    : counted(count('sent')) + ' sent. Thank you. You can close this page.';
}

function add(file, input) {
  const row = document.querySelector('template').content.firstElementChild.cloneNode(true);
  // Kept across tries, so a photo that arrived without its reply takes no second slot.
  const uploadId = crypto.getRandomValues(new Uint32Array(4)).join('-');
  const photo = {file, row, uploadId, hand: input.name};
  const preview = row.querySelector('img');
  preview.onerror = () => { preview.parentNode.textContent = 'No\\npreview'; };
  preview.src = URL.createObjectURL(file);
  row.querySelector('.name').textContent = file.name;
  row.querySelector('progress').setAttribute('aria-label', 'Sending ' + file.name);
  const remove = row.querySelector('button');
  remove.setAttribute('aria-label', 'Remove ' + file.name);
  remove.onclick = () => {
    photos.splice(photos.indexOf(photo), 1);
    row.remove();
    summarise();
  };
  input.closest('section').querySelector('ul').appendChild(row);
  photos.push(photo);
  if (file.size > ${limits.photoBytes}) {
    show(photo, 'refused', ${JSON.stringify(photoRefusals.bytes.message)});
  } else {
    show(photo, 'ready', 'Ready to send');
  }
}

function settle(photo, request) {
  const reply = request.response || {};
  if (reply.received) {
    show(photo, 'sent', 'Sent');
  } else if (reply.code) {
    const passing = request.status >= 500 || request.status === 429 || request.status === 408;
    show(photo, passing ? 'failed' : 'refused', reply.message);
  } else {
    show(photo, 'failed', 'Not sent. Check your connection and try again.');
  }
}

function upload(photo) {
  const body = new FormData();
  body.append('hand', photo.hand);
  body.append('uploadId', photo.uploadId);
  body.append('file', photo.file);
  const request = new XMLHttpRequest();
  let watchdog;
  const advance = share => {
    photo.row.querySelector('progress').value = share;
    clearTimeout(watchdog);
    watchdog = setTimeout(() => request.abort(), STALL_MS);
  };
  request.upload.onprogress = event => advance(event.total ? event.loaded / event.total : 0);
  request.onloadend = () => {
    clearTimeout(watchdog);
    settle(photo, request);
    sendNext();
  };
  request.open('POST', location.pathname + '/images');
  request.responseType = 'json';
  show(photo, 'sending', 'Sending…');
  advance(0);
  request.send(body);
}

// One at a time: on a slow line the first photo is then safe early.
function sendNext() {
  const next = photos.find(photo => photo.state === 'ready');
  if (next) upload(next);
}

for (const input of Array.from(document.querySelectorAll('input'))) {
  input.onchange = () => {
    Array.from(input.files).forEach(file => add(file, input));
    input.value = '';
  };
}
send.onclick = () => {
  photos
    .filter(photo => photo.state === 'failed')
    .forEach(photo => show(photo, 'ready', 'Ready to send'));
  sendNext();
};
addEventListener('beforeunload', event => {
  if (count('ready') + count('sending') > 0) event.preventDefault();
});
`;
