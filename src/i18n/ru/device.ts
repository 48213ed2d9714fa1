import type {device as source} from '../en/device';
import type {Translation} from '../types';

export const device: Translation<typeof source> = {
  notificationChannel: 'Матчи и приглашения',
};
