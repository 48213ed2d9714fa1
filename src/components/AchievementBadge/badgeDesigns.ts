import type {AchievementCode} from '@/data/api';
import type {Material} from '@/theme';

import {
  createBall,
  createBallRing,
  createLine,
  createNumberedBall,
  createRack,
  createShape,
  createSparkle,
  createText,
  type EmblemPart,
} from './emblemParts';

interface BadgeDesign {
  outline: string;
  rim: Material;
  emblem: EmblemPart[];
}

const HEXAGON =
  'M44 5.3a8 8 0 0 1 8 0l31 17.9a8 8 0 0 1 4 6.9v35.8a8 8 0 0 1-4 6.9L52 90.7a8 8 0 0 1-8 0L13 72.8a8 8 0 0 1-4-6.9V30.1a8 8 0 0 1 4-6.9Z';
const SHIELD =
  'M48 5c12 7 24 10 37 11v32c0 21-15 35-37 44C26 83 11 69 11 48V16c13-1 25-4 37-11Z';
const CIRCLE = 'M48 6a42 42 0 1 1 0 84 42 42 0 0 1 0-84Z';
const OCTAGON = 'M31 7h34l24 24v34L65 89H31L7 65V31Z';

const FLAME =
  'M49 18c2 12 19 19 19 36a20 20 0 0 1-40 0c0-8 4-13 8-17 0 4 2 7 4 8-1-11 3-21 9-27Z';
const FLAME_CORE = 'M48 40c5 6 13 10 13 19a13 13 0 0 1-26 0c0-9 8-13 13-19Z';
const WREATH =
  'M25 38a25 25 0 0 0 17 34M71 38a25 25 0 0 1-17 34M23 48l-4-4M25 58l-6-2M31 66l-6 1M73 48l4-4M71 58l6-2M65 66l6 1';

export const FALLBACK_DESIGN: BadgeDesign = {
  outline: CIRCLE,
  rim: 'gold',
  emblem: [createSparkle(48, 48, 26)],
};

export const BADGE_DESIGNS: Record<AchievementCode, BadgeDesign> = {
  first_win: {
    outline: HEXAGON,
    rim: 'wood',
    emblem: [
      ...createNumberedBall('gold', '1'),
      createSparkle(70, 33, 6),
      createSparkle(27, 63, 4.5),
    ],
  },
  ten_wins: {
    outline: HEXAGON,
    rim: 'steel',
    emblem: [
      createLine('steel', 2.5, WREATH),
      ...createNumberedBall('blue', '10'),
    ],
  },
  fifty_wins: {
    outline: HEXAGON,
    rim: 'gold',
    emblem: [
      createLine('gold', 2.5, WREATH),
      ...createNumberedBall('red', '50'),
      createSparkle(48, 20, 6),
    ],
  },
  five_win_streak: {
    outline: SHIELD,
    rim: 'steel',
    emblem: [
      createShape('red', FLAME),
      createShape('gold', FLAME_CORE),
      createText('black', '5', 66, 19),
    ],
  },
  ten_win_streak: {
    outline: SHIELD,
    rim: 'gold',
    emblem: [
      createShape('blue', FLAME),
      createShape('ivory', FLAME_CORE),
      createText('black', '10', 65, 16),
      createSparkle(68, 29, 5),
    ],
  },
  rating_1350: {
    outline: OCTAGON,
    rim: 'steel',
    emblem: [
      createLine('red', 4, 'M27 49l13-13 9 8 15-16'),
      createBall('ivory', 64, 28, 6),
      createText('ivory', '1350', 70, 18),
    ],
  },
  rating_1500: {
    outline: OCTAGON,
    rim: 'gold',
    emblem: [
      createShape('gold', 'M31 50l-4-21 12 9 9-15 9 15 12-9-4 21Z'),
      createBall('red', 27, 28, 3.5),
      createBall('red', 48, 22, 4),
      createBall('red', 69, 28, 3.5),
      createText('ivory', '1500', 70, 18),
    ],
  },
  tournament_champion: {
    outline: SHIELD,
    rim: 'gold',
    emblem: [
      createLine(
        'gold',
        3,
        'M35 30h-9c0 10 4 15 12 17M61 30h9c0 10-4 15-12 17',
      ),
      createShape(
        'gold',
        'M34 24h28v17a14 14 0 0 1-11 13.7L52 65h7v6H37v-6h7l1-10.3A14 14 0 0 1 34 41Z',
      ),
      createBall('black', 48, 38, 8),
    ],
  },
  promoted: {
    outline: SHIELD,
    rim: 'green',
    emblem: [
      createLine('green', 6, 'M32 37l16-13 16 13M32 51l16-13 16 13'),
      createBall('ivory', 48, 62, 10),
    ],
  },
  hundred_matches: {
    outline: CIRCLE,
    rim: 'gold',
    emblem: [
      createLine('wood', 4, 'M26 70 70 26M70 70 26 26'),
      createBall('gold', 48, 48, 20),
      createText('black', '100', 54, 17),
    ],
  },
  ten_opponents: {
    outline: CIRCLE,
    rim: 'steel',
    emblem: [...createBallRing(10), createBall('ivory', 48, 48, 11)],
  },
  all_rounder: {
    outline: HEXAGON,
    rim: 'green',
    emblem: [
      createBall('black', 48, 34, 13),
      createBall('ivory', 34.5, 57, 13),
      createBall('red', 61.5, 57, 13),
    ],
  },
  pool_specialist: {
    outline: CIRCLE,
    rim: 'blue',
    emblem: [createBall('black', 48, 48, 23), createSparkle(68, 29, 6)],
  },
  pyramid_specialist: {
    outline: CIRCLE,
    rim: 'ivory',
    emblem: createRack('ivory'),
  },
  snooker_specialist: {
    outline: CIRCLE,
    rim: 'red',
    emblem: [
      createBall('red', 48, 38, 17),
      createBall('green', 32, 63, 6.5),
      createBall('wood', 48, 68, 6.5),
      createBall('gold', 64, 63, 6.5),
    ],
  },
  whitewash: {
    outline: OCTAGON,
    rim: 'ivory',
    emblem: [
      createLine('blue', 3.5, 'M27 37h14M20 48h16M27 59h14'),
      createBall('ivory', 57, 48, 18),
      createSparkle(69, 29, 5),
    ],
  },
  five_deciders: {
    outline: OCTAGON,
    rim: 'red',
    emblem: [
      createBall('ivory', 27, 42, 9),
      createBall('red', 69, 54, 9),
      createShape('gold', 'M54 19 37 52h10l-5 25 17-33H49Z'),
    ],
  },
  giant_killer: {
    outline: HEXAGON,
    rim: 'red',
    emblem: [
      createBall('black', 55, 49, 18),
      createShape('gold', 'M52 29l1-11 5 6 6-6 1 8 8-1-6 10Z'),
      createBall('ivory', 31, 62, 7),
      createLine('red', 2.5, 'M31 49l-3-5M42 68l4 5'),
    ],
  },
};
