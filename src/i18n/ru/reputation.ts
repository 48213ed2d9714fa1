import type {reputation as source} from '../en/reputation';
import type {Translation} from '../types';

export const reputation: Translation<typeof source> = {
  title: 'Репутация',
  summary:
    'Соперники видят это число в вашем профиле. Остальное видите только вы и модераторы.',
  standing: {
    good: 'Всё в порядке',
    warned: 'Есть предупреждение',
    suspended: 'Приостановлен',
  },
  suspension:
    'Пока модератор не возобновит аккаунт, нельзя записывать матчи, отправлять приглашения и участвовать в соревнованиях. Выгрузить или удалить свои данные можно в настройках.',
  breakdown: 'Из чего она складывается',
  totals: {
    match_played: 'Подтверждённые матчи',
    dispute_upheld: 'Споры, решённые против вас',
    report_actioned: 'Подтверждённые жалобы на вас',
  },
  calculation: 'Всего {{entryCount}} · по {{points}}',
  perEntry: 'Нет · по {{points}}',
  entries: {
    match_played: 'Подтверждённый матч',
    dispute_upheld: 'Возражение принято',
    report_actioned: 'Жалоба подтверждена',
  },
  penalties: 'Штрафы',
  notices: 'От модераторов',
  noNoticesTitle: 'Нарушений нет',
  noNoticesMessage: 'Ни предупреждений, ни штрафов.',
};
