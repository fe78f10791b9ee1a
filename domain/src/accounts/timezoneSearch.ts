import { normalizeSearchText } from '../common/searchText';
// Hermes has no `Intl.supportedValuesOf`. This is the TZ column of zone.tab in IANA's tzdata 2025b.
import timezones from './timezones.json';

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** Returns "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getTimezoneCity(timezone: string): string {
  return formatTimezone(timezone.slice(timezone.lastIndexOf('/') + 1));
}

/** Returns the zones that contain `searchText`: `selectedTimezone` first, the others by city. */
export function searchTimezones(searchText: string, selectedTimezone: string): string[] {
  const searchKey = normalizeSearchText(searchText);
  const otherTimezones = timezones
    .filter((timezone) => timezone !== selectedTimezone)
    .sort((first, second) => (getTimezoneCity(first) < getTimezoneCity(second) ? -1 : 1));
  return [selectedTimezone, ...otherTimezones].filter((timezone) =>
    normalizeSearchText(timezone).includes(searchKey),
  );
}
