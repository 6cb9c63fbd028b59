import { createHash } from 'node:crypto';

import { bundledTable } from './bundled-table';
import { serializeWithoutLabels } from './table-installation';

/** Append only. An installed app keeps the figures that it first stored under a version. */
const FIGURE_HASHES_BY_VERSION = {
  'ro-331-2024': 'b6cf0bf749ee497e652440d8daa917ad347ae4b2756e5b7c6626d8e3eb8043a2',
};

test('the bundled figures change only together with the version', () => {
  const hash = createHash('sha256').update(serializeWithoutLabels(bundledTable)).digest('hex');
  expect(hash).toBe(FIGURE_HASHES_BY_VERSION[bundledTable.version]);
});
