/** Using the page's hostname keeps the API on the same site, which the refresh cookie requires. */
export function getBundlerHostname(): string {
  return location.hostname;
}
