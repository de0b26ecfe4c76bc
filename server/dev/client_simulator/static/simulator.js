const POLL_INTERVAL_MS = 1000;
const MEDIA_TAGS = {image: 'img', audio: 'audio', video: 'video'};
const ERROR_TEXTS = {
  invalid_phone: 'Enter a valid phone, with its area code.',
  validation_error: 'Enter your name and choose a business.',
  not_found: 'This business or channel no longer exists. Reload the page.',
  payload_too_large: 'That file is over 100 MB.',
};
const SERVER_ERROR_TEXT = 'The server did not answer. Is it running?';

const clientForm = document.querySelector('#client');
const composer = document.querySelector('#composer');
const messageList = document.querySelector('#messages');
const fileInput = document.querySelector('#file');
const recordButton = document.querySelector('#record');

let recorder = null;
// A successful poll must not hide why the last action failed.
let actionError = '';

function setText(selector, text) {
  document.querySelector(selector).textContent = text;
}

function getMessagesUrl() {
  return `/dev/client/messages?${new URLSearchParams(new FormData(clientForm))}`;
}

async function fetchJson(url, options) {
  const response = await fetch(url, options).catch(() => null);
  const body = await response?.json();
  if (!response?.ok) {
    throw new Error(ERROR_TEXTS[body?.code] ?? SERVER_ERROR_TEXT);
  }
  return body;
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function renderFile({kind, fileId}) {
  const url = `/dev/client/files/${fileId}`;
  return kind in MEDIA_TAGS
    ? createElement(MEDIA_TAGS[kind], {src: url, alt: 'Photo', controls: true})
    : createElement('a', {href: url, textContent: 'Document'});
}

function renderMessage(message) {
  const className = message.isFromClient ? 'from-client' : '';
  const bubble = createElement('li', {id: message.id, className});
  const time = new Date(message.sentAt).toLocaleTimeString([], {
    timeStyle: 'short',
  });
  bubble.append(
    message.fileId ? renderFile(message) : '',
    message.text ?? '',
    createElement('time', {textContent: time}),
  );
  return bubble;
}

async function refreshMessages() {
  const url = getMessagesUrl();
  try {
    const {items} = await fetchJson(url);
    // The form can have changed while the request was in flight.
    if (url === getMessagesUrl()) {
      const newItems = items.filter(item => !document.getElementById(item.id));
      messageList.append(...newItems.map(renderMessage));
    }
    setText('#error', actionError);
  } catch (error) {
    setText('#error', error.message);
  }
}

/** Returns whether the message was sent. `fieldName` is `text` or `file`. */
async function sendMessage(fieldName, value) {
  const body = new FormData();
  body.set(fieldName, value);
  try {
    await fetchJson(getMessagesUrl(), {method: 'POST', body});
    actionError = '';
    return true;
  } catch (error) {
    actionError = `Not sent. ${error.message}`;
    return false;
  } finally {
    refreshMessages();
  }
}

function openChat() {
  const channel = clientForm.querySelector('[name=channel]:checked');
  const businessName = clientForm.businessId.selectedOptions[0]?.text ?? '';
  document.body.dataset.channel = channel.value;
  document.querySelector('#phone-field').hidden = channel.value !== 'whatsapp';
  setText('#avatar', businessName.charAt(0));
  setText('#business-name', businessName);
  setText('#channel-name', channel.labels[0].textContent);
  actionError = '';
  messageList.replaceChildren();
  refreshMessages();
}

async function startRecording() {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  recorder = new MediaRecorder(stream);
  recorder.addEventListener('dataavailable', event =>
    sendMessage('file', event.data),
  );
  recorder.start();
  recordButton.ariaPressed = 'true';
}

function stopRecording() {
  recorder.stop();
  recorder.stream.getTracks().forEach(track => track.stop());
  recorder = null;
  recordButton.ariaPressed = 'false';
}

clientForm.addEventListener('input', openChat);
clientForm.addEventListener('submit', event => event.preventDefault());

composer.addEventListener('submit', async event => {
  event.preventDefault();
  const text = composer.text.value.trim();
  if (text && (await sendMessage('text', text))) {
    composer.reset();
  }
});

for (const button of document.querySelectorAll('#suggestions button')) {
  button.addEventListener('click', () => sendMessage('text', button.value));
}

document
  .querySelector('#attach')
  .addEventListener('click', () => fileInput.click());
fileInput.addEventListener('change', async () => {
  await sendMessage('file', fileInput.files[0]);
  fileInput.value = '';
});

recordButton.addEventListener('click', () => {
  if (recorder) {
    stopRecording();
    return;
  }
  startRecording().catch(() => {
    actionError = 'No microphone is available. Send an audio file instead.';
    setText('#error', actionError);
  });
});

clientForm.channel.value ||= 'whatsapp';
openChat();
setInterval(refreshMessages, POLL_INTERVAL_MS);
