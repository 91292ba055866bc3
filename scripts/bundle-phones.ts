// Proves that the app bundles for both phones, which catches imports that only a browser accepts.
import { runExpo } from './expo';

const platforms = ['--platform', 'ios', '--platform', 'android'];

// Hermes's compiler has no Linux build for Arm.
await runExpo(['export', ...platforms, '--output-dir', 'dist/phones', '--no-bytecode']);
