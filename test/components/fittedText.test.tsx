import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {FittedText} from '@/components/FittedText';
import {typography} from '@/theme';

import {renderComponent} from './renderComponent';

const FONT_SCALE = 2;

Dimensions.set({
  window: {width: 390, height: 844, scale: 2, fontScale: FONT_SCALE},
});

function measureFontSize(text: string, width: number): number {
  renderComponent(<FittedText>{text}</FittedText>);
  fireEvent(screen.getByText(text), 'layout', {nativeEvent: {layout: {width}}});
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test('text whose words fit the line keeps its size', () => {
  const fontSize = measureFontSize('Alexandria Featherstone-Wright', 270);

  expect(fontSize).toBe(typography.body.fontSize);
});

test('text shrinks when a word is wider than the line', () => {
  const fontSize = measureFontSize('Aleksandra Konstantinopolskaya', 270);

  expect(fontSize).toBeLessThan(typography.body.fontSize);
});

test('text is never drawn below 12 points', () => {
  const fontSize = measureFontSize('Aleksandra Konstantinopolskaya', 40);

  expect(fontSize * FONT_SCALE).toBe(12);
});
