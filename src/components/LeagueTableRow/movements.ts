import type {Movement} from '@/data/api';
import type {Tone} from '@/theme';

import type {IconName} from '../Icon';

export type DivisionChange = Exclude<Movement, 'stayed'>;

export const DIVISION_CHANGES: DivisionChange[] = ['promoted', 'relegated'];

export const CHANGE_APPEARANCES: Record<
  DivisionChange,
  {icon: IconName; tone: Tone}
> = {
  promoted: {icon: 'arrow-up-bold', tone: 'positive'},
  relegated: {icon: 'arrow-down-bold', tone: 'negative'},
};
