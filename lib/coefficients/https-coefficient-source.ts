import { CoefficientSourceError, type CoefficientSource } from './coefficient-source';
import { MAX_TABLE_FILE_BYTES, parseCoefficientTableFile } from './table-file';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpsCoefficientSource(url: string | undefined): CoefficientSource {
  return {
    async fetchLatest() {
      if (!url?.startsWith('https://')) {
        throw new CoefficientSourceError(
          'notConfigured',
          `Expected an https URL, received "${url}"`,
        );
      }

      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      // Expo's fetch does not reject with AbortError, so the signal identifies a timeout.
      function throwNetworkError(error: unknown): never {
        const failure = signal.aborted ? 'timedOut' : 'unreachable';
        throw new CoefficientSourceError(failure, `GET ${url} failed: ${String(error)}`);
      }

      const response = await fetch(url, {
        signal,
        credentials: 'omit',
        headers: { 'Cache-Control': 'no-cache' },
      }).catch(throwNetworkError);
      if (!response.ok) {
        throw new CoefficientSourceError(
          'refused',
          `GET ${url} returned status ${response.status}`,
        );
      }
      return parseCoefficientTableFile(await readBody(response).catch(throwNetworkError));
    },
  };
}

/** Stops the download once it exceeds MAX_TABLE_FILE_BYTES, which the parser then rejects. */
async function readBody(response: Response): Promise<Uint8Array> {
  if (!response.body) return new Uint8Array();

  const reader = response.body.getReader();
  const bytes: number[] = [];
  while (bytes.length <= MAX_TABLE_FILE_BYTES) {
    const { done, value: chunk } = await reader.read();
    if (done) break;
    for (const byte of chunk) bytes.push(byte);
  }
  await reader.cancel();
  return Uint8Array.from(bytes);
}
