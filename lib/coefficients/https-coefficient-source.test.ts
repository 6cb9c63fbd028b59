import { standInTable } from '@/dev/stand-ins/coefficient-source';

import { InvalidCoefficientTableError } from './coefficient-table';
import { createHttpsCoefficientSource } from './https-coefficient-source';

const TABLE_URL = 'https://tables.example/latest.json';
const TABLE_TEXT = JSON.stringify(standInTable, null, 2);
const { fetchLatest } = createHttpsCoefficientSource(TABLE_URL);
let timeoutController;

beforeEach(() => {
  timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  globalThis.fetch = jest.fn();
});

/** Makes fetch return a 200 response whose body comes from calls to `readChunk`. */
function mockStreamedResponse(readChunk) {
  const reader = {
    cancel: jest.fn(),
    async read() {
      const chunk = readChunk();
      return chunk === undefined ? { done: true } : { done: false, value: Buffer.from(chunk) };
    },
  };
  fetch.mockResolvedValue({ ok: true, body: { getReader: () => reader } });
  return reader;
}

function mockResponse(...chunks) {
  mockStreamedResponse(() => chunks.shift());
}

/** Expo's fetch rejects with a plain Error when its signal aborts. */
function expireTimeout() {
  timeoutController.abort();
  throw new Error('fetch failed: canceled');
}

test('returns a table that arrives in several chunks', async () => {
  mockResponse(TABLE_TEXT.slice(0, 100), TABLE_TEXT.slice(100));
  await expect(fetchLatest()).resolves.toEqual(standInTable);
});

test('loads a file saved with a BOM and CRLF', async () => {
  mockResponse(`\uFEFF${TABLE_TEXT.replaceAll('\n', '\r\n')}`);
  await expect(fetchLatest()).resolves.toEqual(standInTable);
});

test('sends an uncached GET without credentials', async () => {
  mockResponse(TABLE_TEXT);
  await fetchLatest();
  expect(fetch).toHaveBeenCalledWith(TABLE_URL, {
    signal: timeoutController.signal,
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-cache' },
  });
});

test.each([undefined, '', 'http://tables.example/latest.json'])(
  'reports notConfigured for the URL %p',
  async (url) => {
    await expect(createHttpsCoefficientSource(url).fetchLatest()).rejects.toMatchObject({
      failure: 'notConfigured',
    });
  },
);

test('reports timedOut when no response arrives in 10 s', async () => {
  fetch.mockImplementation(async () => expireTimeout());
  await expect(fetchLatest()).rejects.toMatchObject({ failure: 'timedOut' });
  expect(AbortSignal.timeout).toHaveBeenCalledWith(10_000);
});

test('reports timedOut when the body stalls', async () => {
  mockStreamedResponse(expireTimeout);
  await expect(fetchLatest()).rejects.toMatchObject({ failure: 'timedOut' });
});

test('reports unreachable when the request fails', async () => {
  fetch.mockRejectedValue(new Error('fetch failed'));
  await expect(fetchLatest()).rejects.toMatchObject({ failure: 'unreachable' });
});

test('reports refused for an error status', async () => {
  fetch.mockResolvedValue({ ok: false, status: 403 });
  await expect(fetchLatest()).rejects.toMatchObject({ failure: 'refused' });
});

test.each(['<html>Sign in to Wi-Fi</html>', '{"version":"1"}'])(
  'rejects the body %s as invalid',
  async (body) => {
    mockResponse(body);
    await expect(fetchLatest()).rejects.toThrow(InvalidCoefficientTableError);
  },
);

test('cancels a body that exceeds 1 MB', async () => {
  const reader = mockStreamedResponse(() => ' '.repeat(100_000));
  await expect(fetchLatest()).rejects.toThrow('exceeds 1000000 bytes');
  expect(reader.cancel).toHaveBeenCalled();
});
