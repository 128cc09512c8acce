/** The server that serves the web app also serves the API. */
export function getApiOrigin(): string {
  return location.origin;
}
