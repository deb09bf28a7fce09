import { exitWith, launch, PORT } from './launch';
import { buildOptimised } from './optimisedBuild';

buildOptimised(`preview-${PORT}`).then(launch).catch(exitWith);
