// Vitest's global setup: some tests run the built command.
export {buildServer as setup} from './steps.js';
