import { hash } from 'node:crypto';

/** After this long, the app's download starts beside the picture's. */
const LONGEST_WAIT_MS = 5000;

/**
 * Fetches the picture and then the app, which would otherwise share the line. Whoever has been here
 * before has places and layers of their own, and gets the app at once.
 */
export const SCRIPT = `{
const opening = document.getElementById('opening');
const { app, picture, first } = opening.dataset;
const startApp = () =>
  document.head.append(Object.assign(document.createElement('script'), { type: 'module', src: app }));
let returning = false;
try { returning = localStorage.length > 0; } catch {}
if (returning) {
  opening.remove();
  startApp();
} else {
  const unspoken = /^(fil|tl)\\b/.test(navigator.language) ? 'en' : 'fil';
  opening.querySelectorAll('[lang=' + unspoken + ']').forEach((words) => words.remove());
  opening.hidden = false;
  const image = opening.querySelector('image');
  new Promise((resolve) => {
    image.onload = () => resolve(opening.classList.add('whole'));
    image.onerror = () => resolve(opening.remove());
    image.setAttribute('href', picture);
    setTimeout(resolve, ${LONGEST_WAIT_MS});
  }).then(() => {
    startApp();
    first.split(' ').forEach((path) => fetch(path).then((reply) => reply.blob()).catch(() => {}));
  });
}}`;

export const SCRIPT_POLICY = `script-src 'self' 'sha256-${hash('sha256', SCRIPT, 'base64')}'`;
