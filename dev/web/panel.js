import axios from 'axios';
import { MODEL_REPLIES } from '../modelReplies';
import { isSwitchedOn, setSwitch } from './switches';

const INBOX_POLL_MS = 2000;
const server = axios.create({ baseURL: '/api/dev' });
const find = selector => document.querySelector(selector);

const showSwitches = () =>
  document.querySelectorAll('input').forEach(input => {
    input.checked = isSwitchedOn(input.name);
    input.onchange = () => setSwitch(input.name, input.checked);
  });

const showModel = async () => {
  const { reply, realModel } = (await server.get('/model')).data;
  const choices = realModel ? { [reply]: `From ${realModel}` } : MODEL_REPLIES;
  const select = find('#reply');
  select.append(
    ...Object.entries(choices).map(([value, text]) => new Option(text, value)),
  );
  Object.assign(select, {
    value: reply,
    disabled: Boolean(realModel),
    onchange: () => server.put('/model', { reply: select.value }),
  });
};

const messageButton = ({ to, subject, html }) =>
  Object.assign(document.createElement('button'), {
    textContent: `${subject}\nTo ${to}`,
    onclick: () => {
      find('dialog iframe').srcdoc = `${html}<base target="_blank">`;
      find('dialog').showModal();
    },
  });

const watchInbox = async (shownCount = 0) => {
  const { data: messages = [] } = await server.get('/mail').catch(() => ({}));
  if (messages.length > shownCount)
    find('#inbox').replaceChildren(...messages.map(messageButton).reverse());
  setTimeout(watchInbox, INBOX_POLL_MS, messages.length);
};

window.addEventListener('storage', showSwitches);
showSwitches();
showModel();
watchInbox();
