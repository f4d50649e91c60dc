const statusLine = document.querySelector('#status');

export function showStatus(text, isError = false) {
  statusLine.textContent = text;
  statusLine.classList.toggle('error', isError);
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
