import { startProductionPreview } from '../../../scripts/preview/productionPreview';

/** Returns the teardown. Playwright requires a default export. */
export default async function setUpPreview() {
  const { url, close } = await startProductionPreview();
  process.env.PREVIEW_URL = url;
  return close;
}
