/* global document, window */

document.querySelector('[data-print]').addEventListener('click', () => window.print());
