import { execFileSync } from 'node:child_process';

// The Hermes compiler has no build for Arm Linux.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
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
