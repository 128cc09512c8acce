const APP_TITLE = document.title;

const parts = { screenTitle: '', badgeCount: 0 };

/** Writes a title such as `(2) Bookings | Stylist Booking`, keeping the parts that `change` omits. */
export function updateDocumentTitle(change: Partial<typeof parts>): void {
  const { screenTitle, badgeCount } = Object.assign(parts, change);
  const title = screenTitle === '' ? APP_TITLE : `${screenTitle} | ${APP_TITLE}`;
  document.title = badgeCount > 0 ? `(${badgeCount}) ${title}` : title;
}
