export {expect} from '@playwright/test';

export * from './api';
export * from './defineShots';
export * from './device';
export * from './fixtures';
export {failRequests, stallRequests} from './screenshotPage';
export * from './urls';
export * from './users';
