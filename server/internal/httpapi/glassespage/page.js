import { describeCard } from './card.js';

const TOKEN_KEY = 'quintet.glassesToken';
const POLL_INTERVAL_MS = 2000;
const RENDER_INTERVAL_MS = 250;
const REQUEST_TIMEOUT_MS = 4000;
const CODE_PATTERN = /^\d{8}$/;

const LINK_ERRORS = {
  400: 'That code is wrong or has expired.',
  429: 'Too many tries. Wait a few minutes.',
};
const CONNECTION_ERROR = 'Can’t reach Quintet. Try again.';

const getElement = id => document.getElementById(id);

/** Skips an unchanged text, which a screen reader would announce again. */
function setText(id, text = '') {
  if (getElement(id).textContent !== text) {
    getElement(id).textContent = text;
  }
}

/** Resolves with `{status, body}`. The status is 0 if the server does not answer in time. */
async function sendRequest(path, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(path, { ...options, signal: controller.signal });
    return { status: response.status, body: await response.json() };
  } catch {
    return { status: 0 };
  } finally {
    clearTimeout(timer);
  }
}

function renderCard(card) {
  getElement('card').dataset.state = card.state;
  getElement('card').classList.toggle('is-speaking', Boolean(card.isSpeaking));
  getElement('card').classList.toggle('is-low', Boolean(card.isLow));
  getElement('icon').setAttribute('href', `#${card.state}`);
  setText('title', card.title);
  setText('headline', card.headline);
  setText('elapsed-time', card.elapsedTime);
  setText('credits', card.credits);
}

function showLinkForm(heading) {
  setText('link-heading', heading);
  getElement('card').hidden = true;
  getElement('link-form').hidden = false;
  getElement('code').value = '';
  getElement('code').focus();
}

/** Polls until the server refuses `token`. */
async function showStatus(token) {
  let status;
  let receivedAt = Date.now();
  const render = () => renderCard(describeCard(status, Date.now() - receivedAt));
  const renderTimer = setInterval(render, RENDER_INTERVAL_MS);
  render();
  getElement('link-form').hidden = true;
  getElement('card').hidden = false;

  const options = { headers: { Authorization: `Bearer ${token}` } };
  let response = await sendRequest('/glasses/status', options);
  while (response.status !== 401) {
    if (response.status === 200) {
      status = response.body;
      receivedAt = Date.now();
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    response = await sendRequest('/glasses/status', options);
  }

  clearInterval(renderTimer);
  localStorage.removeItem(TOKEN_KEY);
  showLinkForm('Glasses unlinked');
}

async function submitLinkForm(event) {
  event.preventDefault();
  const code = getElement('code').value.replace(/[\s-]/g, '');
  if (!CODE_PATTERN.test(code)) {
    setText('link-error', 'Enter the 8 digits of the code.');
    return;
  }
  setText('link-error', '');
  getElement('link-button').disabled = true;
  const response = await sendRequest('/glasses/link', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ code }),
  });
  getElement('link-button').disabled = false;
  if (response.status !== 200) {
    setText('link-error', LINK_ERRORS[response.status] ?? CONNECTION_ERROR);
    return;
  }
  localStorage.setItem(TOKEN_KEY, response.body.token);
  await showStatus(response.body.token);
}

getElement('link-form').addEventListener('submit', submitLinkForm);

const storedToken = localStorage.getItem(TOKEN_KEY);
if (storedToken) {
  showStatus(storedToken);
} else {
  showLinkForm('Link your glasses');
}
