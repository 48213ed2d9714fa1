export {common} from './common';
export {gameTypes} from './gameTypes';
