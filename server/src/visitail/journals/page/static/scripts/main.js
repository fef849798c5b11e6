import { startLiveUpdates } from './liveUpdates.js';
import { initializeViewer } from './viewer.js';

initializeViewer();
startLiveUpdates();
