const messages = document.querySelector('#messages');
const source = new EventSource(messages.dataset.source);

// Each connection starts again from the oldest message. The server has escaped what it sends.
source.onopen = () => messages.replaceChildren();
source.onmessage = ({ data }) => messages.insertAdjacentHTML('afterbegin', JSON.parse(data));

document.addEventListener('click', async ({ target }) => {
  if (!target.matches('.copy')) return;
  // A page reached over plain HTTP from another device has no clipboard.
  if (!navigator.clipboard) return getSelection().selectAllChildren(target);
  await navigator.clipboard.writeText(target.textContent);
  target.classList.add('copied');
  setTimeout(() => target.classList.remove('copied'), 1500);
});
