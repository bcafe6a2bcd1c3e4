// Exports the iOS and Android bundles, which catches imports that only a browser accepts.
import { runExpo } from './runExpo.ts';

const OUTPUT = '.cache/phones';
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo('app', [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  OUTPUT,
  ...bytecode,
]);
console.log(`Exported the iOS and Android bundles to app/${OUTPUT}.`);
