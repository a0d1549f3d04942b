import { buildPreview } from '../dev/preview.ts';

export const globalSetup = buildPreview;
