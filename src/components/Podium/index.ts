export {PodiumColumns, type PodiumPosition} from './PodiumColumns';
export {PodiumPlayer} from './PodiumPlayer';
export {PodiumStep} from './PodiumStep';
