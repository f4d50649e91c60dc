const CONNECTION_ERROR_TEXT = 'The dev server is not running.';

const statusLine = document.querySelector('#status');

function showStatus(text, isError = false) {
  statusLine.textContent = text;
  statusLine.classList.toggle('error', isError);
}

/** Shows the connection error, or removes it without removing the outcome of an action. */
export function showConnectionState(isConnected) {
  if (!isConnected) showStatus(CONNECTION_ERROR_TEXT, true);
  else if (statusLine.textContent === CONNECTION_ERROR_TEXT) showStatus('');
}

/** Calls the console's API, shows the outcome and refreshes the page's data. */
export async function sendAction(method, path, body = {}) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const result = await response.json();

  if (!response.ok) showStatus(result.message, true);
  else if (result.approved === false) showStatus(`Declined: ${result.declineReason}`, true);
  else showStatus(result.approved ? 'Approved' : 'Done');
  document.dispatchEvent(new Event('refresh'));
}
