import { runReactNativeBuild } from './stack.mjs';

runReactNativeBuild('run-ios');
