export {city} from './city';
export {common} from './common';
export {device} from './device';
export {gameTypes} from './gameTypes';
export {profile} from './profile';
export {requestErrors} from './requestErrors';
export {signIn} from './signIn';
export {tabs} from './tabs';
