/** Serves the development entry. `--sample` opens the sample register; other options go to Expo. */
import { runExpo } from './runExpo';

const options = process.argv.slice(2);
if (options.includes('--sample')) process.env.EXPO_PUBLIC_DATASET = 'sample';

const expoOptions = options.filter((option) => option !== '--sample');
const hostOptions = expoOptions.includes('--lan') ? [] : ['--localhost'];
runExpo(['start', 'dev', ...hostOptions, ...expoOptions]);
