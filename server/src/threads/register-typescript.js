// On Node 20, "--import tsx" registers nothing outside the main thread.
import { register } from 'tsx/esm/api';

register();
