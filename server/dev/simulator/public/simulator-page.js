const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 30;

let renderedMessageCount = 0;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

const fetchJson = async (path, options) => (await fetch(path, options)).json();

async function runAction(name, form) {
  const filledFields = [...new FormData(form)].filter(([, value]) => value !== '');
  const { qrImage, ...result } = await fetchJson(`/actions/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(filledFields)),
  });
  const images = qrImage ? [createElement('img', { src: qrImage, alt: 'QR code' })] : [];
  form
    .querySelector('output')
    .replaceChildren(createElement('pre', {}, JSON.stringify(result, null, 2)), ...images);
}

function renderAction({ name, label, fields = {} }) {
  const inputs = Object.entries(fields).map(([fieldName, value]) =>
    createElement('label', {}, fieldName, createElement('input', { name: fieldName, value })),
  );
  const form = createElement(
    'form',
    {},
    ...inputs,
    createElement('button', {}, label),
    createElement('output'),
  );
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    runAction(name, form);
  });
  return form;
}

async function renderMessages() {
  const messages = await fetchJson('/messages');
  if (messages.length === renderedMessageCount) return;
  renderedMessageCount = messages.length;
  const items = messages
    .slice(-VISIBLE_MESSAGE_COUNT)
    .reverse()
    .map(({ channel, to, text }) =>
      createElement('li', {}, createElement('small', {}, `${channel} to ${to}`), text),
    );
  document.querySelector('#messages').replaceChildren(...items);
}

for (const { title, actions } of await fetchJson('/panels')) {
  const section = createElement(
    'section',
    {},
    createElement('h2', {}, title),
    ...actions.map(renderAction),
  );
  document.querySelector('#panels').append(section);
}
setInterval(renderMessages, POLL_INTERVAL_MS);
