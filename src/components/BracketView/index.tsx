import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {Bracket, TournamentMatch} from '@/data/api';

import {useRefreshControl} from '../Screen/useRefreshControl';
import {BracketCard} from './BracketCard';
import {computeCanvasHeight, placeCards} from './geometry';
import {RoundHeadings} from './RoundHeadings';
import {SectionBar} from './SectionBar';
import {useStyles} from './styles';
import {useBracketViewport} from './useBracketViewport';

interface BracketViewProps {
  /** A single- or double-elimination bracket. */
  bracket: Bracket;
  ownEntryId?: string;
  /** Must keep its identity, or every card re-renders with the view. */
  onPressMatch: (match: TournamentMatch) => void;
  /** Scrolls away above the bracket. */
  header?: ReactNode;
  onRefresh?: () => unknown;
}

const CONTROLS_INDICES = [1];

/** Shows the rounds that fit side by side, and mounts only the cards near the viewport. */
export function BracketView({
  bracket,
  ownEntryId,
  onPressMatch,
  header,
  onRefresh,
}: BracketViewProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const viewport = useBracketViewport(bracket.matches, ownEntryId);
  const {columns, grid, hasPrevious, scroll, swipe} = viewport;
  const height = computeCanvasHeight(columns);
  return (
    <View style={styles.container} onLayout={viewport.measureViewport}>
      <ScrollView
        ref={scroll.scrollRef}
        testID="bracket"
        tabIndex={0}
        refreshControl={refreshControl}
        stickyHeaderIndices={CONTROLS_INDICES}
        scrollEventThrottle={32}
        onScroll={scroll.handleScroll}
        contentContainerStyle={styles.content}>
        <View
          style={Boolean(header) && styles.header}
          onLayout={viewport.measureHeader}>
          {header}
        </View>
        <View style={styles.controls}>
          <SectionBar
            sections={viewport.sections}
            section={viewport.section}
            onChange={viewport.showSection}
            onFindMe={viewport.showOwnMatch}
          />
          <RoundHeadings
            columns={columns}
            grid={grid}
            shape={bracket}
            hasPrevious={hasPrevious}
            onStep={viewport.stepRound}
          />
        </View>
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          <View collapsable={false} style={styles.swipeArea}>
            <Animated.View style={[{height}, swipe.slideStyle]}>
              {placeCards(columns, grid, scroll.mountedRange).map(placement => (
                <BracketCard
                  key={placement.match.id}
                  {...placement}
                  width={grid.cardWidth}
                  hasHiddenSource={hasPrevious && placement.left === 0}
                  ownEntryId={ownEntryId}
                  onPress={onPressMatch}
                />
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}
