export {common} from './common';
export {device} from './device';
export {gameTypes} from './gameTypes';
export {requestErrors} from './requestErrors';
