/**
 * The form works without this script. It previews photos, removes a file that the browser cannot decode,
 * and sends the form in place, so that the chosen photos survive a refusal or a lost connection.
 */
export const PAGE_SCRIPT = `
const form = document.querySelector('form');
const submitButton = form.querySelector('[type=submit]');
const submitLabel = submitButton.textContent;
const photoError = document.getElementById('photo-error');

for (const slot of form.querySelectorAll('.photo')) {
  const input = slot.querySelector('input');
  const preview = slot.querySelector('img');
  const removeButton = slot.querySelector('button');
  const updatePreview = () => {
    const [file] = input.files;
    URL.revokeObjectURL(preview.src);
    if (file) preview.src = URL.createObjectURL(file);
    preview.hidden = true;
    removeButton.hidden = !file;
    photoError.hidden = true;
  };
  const removeFile = () => {
    input.value = '';
    updatePreview();
  };
  input.addEventListener('change', updatePreview);
  removeButton.addEventListener('click', removeFile);
  preview.addEventListener('load', () => {
    preview.hidden = input.files.length === 0;
  });
  preview.addEventListener('error', () => {
    removeFile();
    photoError.hidden = false;
    photoError.scrollIntoView({ block: 'nearest' });
  });
}

function setSending(isSending) {
  submitButton.disabled = isSending;
  submitButton.textContent = isSending ? form.dataset.sending : submitLabel;
  document.getElementById('error').hidden = isSending;
}

function showError(message) {
  document.getElementById('error-message').textContent = message;
  setSending(false);
}

async function sendForm() {
  setSending(true);
  const response = await fetch(form.action, { method: 'POST', body: new FormData(form) });
  if (response.ok && response.redirected) return location.replace(response.url);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const message = page.getElementById('error-message');
  showError(message ? message.textContent : form.dataset.connectionError);
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  sendForm().catch(() => showError(form.dataset.connectionError));
});
`;
