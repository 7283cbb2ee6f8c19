import { reportFatalError } from '../reportFatalError';
import { createProgram } from './program';

createProgram().parseAsync().catch(reportFatalError);
