/** A calendar date as YYYY-MM-DD. It has no time zone, so it is the same date everywhere. */
export type IsoDate = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  const year = String(instant.getFullYear()).padStart(4, '0');
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon on `date`. Unlike midnight, noon exists on daylight saving transitions. */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}
