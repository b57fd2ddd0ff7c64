import { resolvePreviewUrl } from '../../../scripts/browser/preview-server';

export default async function setUpPreview() {
  process.env.PREVIEW_URL = await resolvePreviewUrl();
}
