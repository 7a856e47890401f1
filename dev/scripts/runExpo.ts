import { execFileSync } from 'node:child_process';
import type { ExecFileSyncOptions } from 'node:child_process';

/** Keeps the Expo CLI from needing an account or the internet, and from announcing itself. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI until it exits. Returns its output if `options.stdio` is `pipe`. */
export function runExpo(
  expoArguments: string[],
  options: Pick<ExecFileSyncOptions, 'stdio'> = {},
): string | null {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    ...options,
  });
}
