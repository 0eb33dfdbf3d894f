/** In each zone, the UTC date differs from the local date, 2026-05-01. */
export const LOCAL_TIMES_ON_MAY_1 = [
  { timeZone: 'America/Los_Angeles', now: '2026-05-01T20:00:00-07:00' },
  { timeZone: 'Pacific/Auckland', now: '2026-05-01T08:00:00+12:00' },
];

/** The YYYY-MM-DD day that a native picker shows. Without timeZoneName it uses the device's zone. */
export function getDisplayedDate(timestamp, timeZoneName) {
  return new Date(timestamp).toLocaleDateString('sv-SE', { timeZone: timeZoneName });
}

/** A native picker replaces the day of its initial timestamp with date and keeps the time. */
export function getPickedTimestamp(date, timestamp, timeZoneName) {
  return timestamp + Date.parse(date) - Date.parse(getDisplayedDate(timestamp, timeZoneName));
}
