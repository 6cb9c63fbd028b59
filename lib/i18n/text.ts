/** Stands in for a figure or a field that has no value. */
export const NO_VALUE = '–';

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Shortens `text` to `maxLength` code points, of which the last is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
