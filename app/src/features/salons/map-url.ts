const MAP_SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';

/** Opens the Google Maps app where it is installed, and a browser on any other device. */
export function getMapUrl(address: string): string {
  return MAP_SEARCH_URL + encodeURIComponent(address);
}
