// Loaded with `node --import`. Unlike the tsx command, it also applies to worker threads.
import {register} from 'tsx/esm/api';

register();
