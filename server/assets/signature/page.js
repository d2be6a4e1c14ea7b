/* global DOMParser, FormData, SignaturePad, document, fetch, window */

const CANVAS_WIDTH = 900;
/** With these statuses the link can no longer be answered, so the response replaces the page. */
const FINAL_STATUSES = [200, 404, 409, 410];

const form = document.querySelector('form');
const canvas = form.querySelector('canvas');
const submitButton = form.querySelector('[type=submit]');
const errorText = document.getElementById('error');
const signaturePad = new SignaturePad(canvas, {minWidth: 1, maxWidth: 3});
let displayWidth = 0;

/** Maps CSS pixels to the canvas, and rescales the strokes when the phone is turned. */
function fitCanvas() {
  const width = canvas.offsetWidth;
  if (width === 0 || width === displayWidth) {
    return;
  }
  const ratio = width / displayWidth;
  const strokes = signaturePad.toData().map(stroke => ({
    ...stroke,
    points: stroke.points.map(point => ({
      ...point,
      x: point.x * ratio,
      y: point.y * ratio,
    })),
  }));
  displayWidth = width;
  canvas.width = CANVAS_WIDTH;
  canvas.height = CANVAS_WIDTH / 2;
  canvas.getContext('2d').scale(CANVAS_WIDTH / width, CANVAS_WIDTH / width);
  signaturePad.fromData(strokes);
}

function showDecisionFields() {
  for (const element of form.querySelectorAll('[data-decision]')) {
    element.hidden = element.dataset.decision !== form.elements.decision.value;
  }
  fitCanvas();
}

function showError(text) {
  errorText.textContent = text;
  errorText.hidden = false;
}

async function sendAnswer() {
  const response = await fetch(`${window.location.pathname}/sign`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': document.documentElement.lang,
    },
    body: JSON.stringify({
      ...Object.fromEntries(new FormData(form)),
      signature: signaturePad.toDataURL(),
    }),
  });
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  const notice = page.getElementById('notice-text');
  if (!notice) {
    throw new Error(
      `response with status ${response.status} is not a signature page`,
    );
  }
  if (FINAL_STATUSES.includes(response.status)) {
    document.body.replaceWith(page.body);
    window.scrollTo(0, 0);
  } else {
    showError(notice.textContent);
  }
}

form.addEventListener('submit', async event => {
  event.preventDefault();
  submitButton.disabled = true;
  errorText.hidden = true;
  await sendAnswer().catch(() => showError(form.dataset.sendFailed));
  submitButton.disabled = false;
});
form.addEventListener('change', showDecisionFields);
document
  .getElementById('clear')
  .addEventListener('click', () => signaturePad.clear());
window.addEventListener('resize', fitCanvas);
showDecisionFields();
