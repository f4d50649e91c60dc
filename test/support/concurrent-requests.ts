/** Sends `count` requests concurrently and counts the responses by error code, or as `ok`. */
export async function countOutcomes(count: number, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  const groups = Object.groupBy(responses, (response) => response.body.code ?? 'ok');
  return Object.fromEntries(Object.entries(groups).map(([outcome, group]) => [outcome, group.length]));
}
