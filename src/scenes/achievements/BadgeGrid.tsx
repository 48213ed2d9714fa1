import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {CardSkeleton} from '@/components/Skeleton';
import type {Achievement} from '@/data/api';

import {BadgeTile} from './BadgeTile';

interface BadgeGridProps {
  title: string;
  achievements: Achievement[];
}

export function BadgeGrid({title, achievements}: BadgeGridProps) {
  if (achievements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Row isWrapping align="stretch">
        {achievements.map(achievement => (
          <BadgeTile key={achievement.code} achievement={achievement} />
        ))}
      </Row>
    </>
  );
}

export function BadgeGridSkeleton() {
  return (
    <>
      <CardSkeleton height={118} />
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex}>
          <CardSkeleton isFlexible height={190} />
          <CardSkeleton isFlexible height={190} />
        </Row>
      ))}
    </>
  );
}
