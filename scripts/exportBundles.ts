import { spawnSync } from 'node:child_process';

// The Hermes compiler has no build for Arm Linux.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit' }
);
process.exitCode = status ?? 1;
