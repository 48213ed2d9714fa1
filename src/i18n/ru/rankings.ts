import type {rankings as source} from '../en/rankings';
import type {Translation} from '../types';

export const rankings: Translation<typeof source> = {
  title: 'Рейтинг',
  areaTitle: 'Рейтинг: {{area}}',
  area: 'Территория',
  ownPosition: 'У вас {{position}} место из {{playerCount}}',
  notRanked: 'Вас пока нет в рейтинге',
  teaser: 'Узнайте, кто впереди, и подпишитесь',
  requirement:
    'Сыграйте {{matchCount}} рейтинговых матчей с {{opponentCount}} разными соперниками.',
  matchProgress: 'Матчи: {{value}} из {{maximum}}',
  opponentProgress: 'Соперники: {{value}} из {{maximum}}',
  podiumLabel: '{{position}} место: {{name}}, {{rating}}',
  emptyTitle: 'Первое место свободно',
  emptyMessage: 'В этой игре здесь ещё никто не попал в рейтинг.',
  record: 'Записать матч',
};
