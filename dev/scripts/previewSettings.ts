import path from 'node:path';

/** Set `PREVIEW_PORT` to run several previews side by side; each port has its own directory. */
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
export const PREVIEW_DIRECTORY = path.resolve(__dirname, `../build/preview-${PREVIEW_PORT}`);
