/** Numbers are formatted from their digits. Intl.NumberFormat would round them to doubles. */
import { AMOUNT_DECIMAL_PLACES } from '@/constants/limits';
import { roundDecimal, toDecimal, type Decimal } from '@/lib/calculation/decimal';
import { toLocalIsoDate, type IsoDate } from '@/lib/model/iso-date';
import type { Coordinates } from '@/lib/model/stump';

import type { Language } from './language';

const CONVENTIONS = {
  en: { dateLocale: 'en-GB', decimalSeparator: '.', groupSeparator: ',' },
  ro: { dateLocale: 'ro-RO', decimalSeparator: ',', groupSeparator: '.' },
};

/** About one metre. */
const COORDINATE_DECIMAL_PLACES = 5;

/** Uses decimal points in both languages, as receivers and GIS software do. */
function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude]
    .map((degrees) => roundDecimal(degrees, COORDINATE_DECIMAL_PLACES))
    .join(', ');
}

/** Returns the device's offset at `timestamp`, such as "UTC+02:00". */
function formatUtcOffset(timestamp: number): string {
  const offsetMinutes = -new Date(timestamp).getTimezoneOffset();
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}:${minutes}`;
}

export function createFormatters(language: Language) {
  const { dateLocale, decimalSeparator, groupSeparator } = CONVENTIONS[language];
  // An IsoDate parses as UTC midnight, so it is formatted in UTC.
  const dateFormat = new Intl.DateTimeFormat(dateLocale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });

  /** Never rounds: it prints every significant digit, padded to `minDecimalPlaces`. */
  function formatDecimal(value: Decimal | number, minDecimalPlaces = 0): string {
    const [integerDigits = '', fractionDigits = ''] = toDecimal(value).split('.');
    const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator).replace('-', '−');
    const fractionPart = fractionDigits.padEnd(minDecimalPlaces, '0');
    return fractionPart ? integerPart + decimalSeparator + fractionPart : integerPart;
  }

  function formatAmount(amount: Decimal): string {
    return formatDecimal(amount, AMOUNT_DECIMAL_PLACES);
  }

  function formatDiameterClass(
    lowerBoundCm: Decimal | number | null,
    upperBoundCm: Decimal | number | null,
  ): string {
    if (upperBoundCm === null) return `> ${formatDecimal(lowerBoundCm ?? 0)}`;
    if (lowerBoundCm === null) return `≤ ${formatDecimal(upperBoundCm)}`;
    return `${formatDecimal(lowerBoundCm)}–${formatDecimal(upperBoundCm)}`;
  }

  /** Uses no-break spaces, so that a date stays on one line. */
  function formatDate(date: IsoDate): string {
    return dateFormat.format(new Date(date)).replaceAll(' ', '\u00a0');
  }

  /** Formats milliseconds since the Unix epoch in the device's time zone, on a 24-hour clock. */
  function formatDateTime(timestamp: number): string {
    const instant = new Date(timestamp);
    return `${formatDate(toLocalIsoDate(instant))}, ${instant.toTimeString().slice(0, 5)}`;
  }

  return {
    formatDecimal,
    formatAmount,
    formatDiameterClass,
    formatDate,
    formatDateTime,
    formatZonedDateTime: (timestamp: number) =>
      `${formatDateTime(timestamp)} (${formatUtcOffset(timestamp)})`,
    formatCoordinates,
    /** Rounds up, so that the accuracy is never overstated. */
    formatAccuracy: (accuracyM: number) => `±${formatDecimal(Math.ceil(accuracyM))}\u00a0m`,
    formatDistance: (distanceM: number) =>
      distanceM < 1000 ? `${formatDecimal(distanceM)} m` : `${formatDecimal(distanceM / 1000)} km`,
    formatVolume: (volumeM3: Decimal, decimalPlaces: number) =>
      formatDecimal(volumeM3, decimalPlaces),
    /** Pads a diameter class's volume or damage factor to three decimals, as the law prints it. */
    formatTableFigure: (value: Decimal | number) => formatDecimal(value, 3),
    formatDiameter: (diameterCm: Decimal) => formatDecimal(diameterCm, 1),
    formatDiameterPair: (d1Cm: Decimal, d2Cm: Decimal) =>
      `${formatDecimal(d1Cm)} / ${formatDecimal(d2Cm)}`,
    formatPrice: (pricePerM3: Decimal, currency: string) =>
      `${formatAmount(pricePerM3)}\u00a0${currency}/m³`,
    formatMultiplier: (multiplier: Decimal | number) => `×\u00a0${formatDecimal(multiplier)}`,
    /** For a text field: no digit grouping, which parseDecimalInput rejects. */
    formatDecimalInput: (value: Decimal | null) =>
      value === null ? '' : toDecimal(value).replace('.', decimalSeparator),
  };
}
