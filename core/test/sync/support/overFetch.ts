/** The `Http` port on Node's fetch. */
export async function overFetch({ url, ...request }) {
  const response = await fetch(url, request);
  const body = new Uint8Array(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}
