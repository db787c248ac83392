// Submits forms in the background, so that a refused one keeps what was typed.

const NETWORK_MESSAGE =
  "We can't reach Kickslot. Check your connection and try again.";
const EXPIRED_MESSAGE = 'This page has expired. Reload it and try again.';
const FAILURE_MESSAGE = 'Something went wrong. Try again in a moment.';

function createErrorElement(className, message) {
  const element = document.createElement('div');
  element.className = `form-error ${className}`;
  element.role = 'alert';
  element.textContent = message;
  return element;
}

function clearErrors(form) {
  form.querySelectorAll('.form-error').forEach(element => element.remove());
  form.querySelectorAll('.is-invalid').forEach(input => {
    input.classList.remove('is-invalid');
    input.ariaInvalid = null;
  });
}

function showErrors(form, { message, validationErrors = [{ message }] }) {
  for (const error of validationErrors) {
    const input = error.field && form.elements[error.field];
    const group = input?.closest?.('.field');
    if (group) {
      input.classList.add('is-invalid');
      input.ariaInvalid = 'true';
      group.append(createErrorElement('invalid-feedback', error.message));
    } else {
      const container = form.querySelector('[data-errors]') ?? form;
      container.append(createErrorElement('alert alert-danger', error.message));
    }
  }
  form.querySelector('.is-invalid')?.focus();
}

async function readError(response) {
  if (response.headers.get('Content-Type')?.includes('json')) {
    return response.json();
  }
  return {
    message: response.status === 403 ? EXPIRED_MESSAGE : FAILURE_MESSAGE,
  };
}

/** Replaces `form` with the form that its `data-next-step` names, which inherits its email. */
function showNextStep(form) {
  const nextForm = document.getElementById(form.dataset.nextStep);
  nextForm.elements.email.value = form.elements.email.value;
  nextForm.querySelector('[data-email]').textContent =
    form.elements.email.value;
  form.hidden = true;
  nextForm.hidden = false;
  nextForm.elements.code.focus();
}

/** Returns whether the browser is leaving the page. */
async function submitForm(form) {
  const values = new FormData(form);
  const isUpload = form.enctype === 'multipart/form-data';
  const response = await fetch(form.getAttribute('action'), {
    method: 'POST',
    body: isUpload ? values : new URLSearchParams(values),
  });
  if (!response.ok) {
    showErrors(form, await readError(response));
    return false;
  }
  if (form.dataset.nextStep) {
    showNextStep(form);
    return false;
  }
  // A redirect means that the session has ended. Reloading then opens the sign-in page.
  const { location } = response.redirected ? {} : await response.json();
  window.location.assign(
    location ?? window.location.pathname + window.location.search,
  );
  return true;
}

document.addEventListener('submit', async event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  event.preventDefault();
  const button = form.querySelector('[type=submit]');
  const setPending = isPending => {
    button.disabled = isPending;
    button.classList.toggle('btn-loading', isPending);
  };
  clearErrors(form);
  setPending(true);
  try {
    setPending(await submitForm(form));
  } catch {
    showErrors(form, { message: NETWORK_MESSAGE });
    setPending(false);
  }
});

document.addEventListener('click', ({ target }) => {
  const dialogId = target.closest('[data-dialog]')?.dataset.dialog;
  document.getElementById(dialogId)?.showModal();
  target.closest('[data-close]')?.closest('dialog').close();
});

/** Copies each column's heading to its cells, for the stacked layout on a phone. */
function labelCells(table) {
  const headings = table.tHead.rows[0].cells;
  for (const cell of table.querySelectorAll('td')) {
    const label = headings[cell.cellIndex].textContent;
    if (label) {
      cell.dataset.label = label;
    }
  }
}

document.addEventListener('DOMContentLoaded', () =>
  document.querySelectorAll('.card-table').forEach(labelCells),
);

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
function applyColorScheme() {
  document.documentElement.dataset.bsTheme = darkSchemeQuery.matches
    ? 'dark'
    : 'light';
}
darkSchemeQuery.addEventListener('change', applyColorScheme);
applyColorScheme();
