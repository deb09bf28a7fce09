import { setMaxListeners } from 'node:events';

// Each part of a connection listens for the end of its life, and there are more parts than Node expects.
setMaxListeners(50);
