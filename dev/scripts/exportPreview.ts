import { PREVIEW_DIRECTORY } from './previewSettings';
import { runExpo } from './runExpo';

runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'], {
  stdio: 'pipe',
});
