export const FIX = { latitude: 47.47213, longitude: 25.42086, accuracyM: 4 };

/** A receiver that grants access and answers with FIX at once. */
export function createFakeLocation() {
  const listeners = new Set();
  const location = {
    /** One entry per open subscription. */
    listeners,
    requestAccess: jest.fn(async () => 'granted'),
    getCurrentFix: jest.fn(async () => FIX),
    findRecentFix: jest.fn(async () => null),
    watchFixes(onFix) {
      listeners.add(onFix);
      return () => listeners.delete(onFix);
    },
    /** Makes the next capture wait. The returned function delivers its fix. */
    deferNextFix() {
      let resolveFix;
      location.getCurrentFix.mockReturnValueOnce(new Promise((resolve) => (resolveFix = resolve)));
      return (fix = FIX) => resolveFix(fix);
    },
  };
  return location;
}
