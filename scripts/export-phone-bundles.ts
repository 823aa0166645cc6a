import { resolve } from 'node:path';
import { exportApp } from './build/expo';

// Hermes' compiler has no build for Linux on Arm.
exportApp(['ios', 'android'], resolve('.cache/phone-bundles'), '--no-bytecode');
