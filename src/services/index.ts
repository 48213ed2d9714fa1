export {PHOTO_MAX_SIZE, PHOTO_QUALITY} from './photoLimits';
export {ServicesProvider, useServices} from './ServicesProvider';
export type * from './types';
