import { startPreviewServer } from '@/scripts/browser/preview-server';

export default async function startServer() {
  process.env.PREVIEW_URL = await startPreviewServer();
}
