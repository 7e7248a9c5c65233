/** Talks to the app and runs the form. The script after it calls `start` with its own way to make a nonce. */
export const sharedScript = `
const byId = (id) => document.getElementById(id);
const { words, ...given } = JSON.parse(byId('given').textContent);

function post(message) {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  // Only the app's own origins may frame this page, so the parent needs no second check.
  else if (parent !== window) parent.postMessage(json, '*');
}

const postHeight = () => post({ type: 'height', height: Math.ceil(document.body.getBoundingClientRect().height) });
new ResizeObserver(postHeight).observe(document.body);
// A frame that is hidden until it is ready gets no resize events.
postHeight();

function showProblem(name, problem) {
  byId(name).parentElement.classList.toggle('invalid', Boolean(problem));
  byId(name + '-problem').textContent = problem || '';
  if (byId(name).matches('input')) byId(name).setAttribute('aria-invalid', Boolean(problem));
}

let busy = true;
function setBusy(isBusy) {
  busy = isBusy;
  byId('save').textContent = busy ? words.saving : words.save;
  byId('save').setAttribute('aria-disabled', busy);
}

function showUnavailable() {
  byId('form').hidden = true;
  byId('unavailable').hidden = false;
}
byId('reload').addEventListener('click', () => location.reload());

const onMessage = ({ data }) => data === '{"type":"retry"}' && setBusy(false);
window.addEventListener('message', onMessage);
// Where Android's WebView delivers them.
document.addEventListener('message', onMessage);

let makeNonce;
async function submit() {
  if (busy) return;
  setBusy(true);
  byId('not-sent').hidden = true;
  const nonce = await makeNonce().catch(() => void (byId('not-sent').hidden = false));
  if (nonce) post({ type: 'nonce', nonce });
  else setBusy(false);
}
byId('form').addEventListener('submit', (event) => {
  event.preventDefault();
  submit();
});

function start(nonceMaker) {
  makeNonce = nonceMaker;
  setBusy(false);
}
`;
