export {common} from './common';
export {gameTypes} from './gameTypes';
export {requestErrors} from './requestErrors';
