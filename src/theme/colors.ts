export const darkColors = {
  background: '#000000',
  card: '#0E0E10',
  control: '#1A1B20',
  border: 'rgba(255, 255, 255, 0.08)',
  strongBorder: 'rgba(255, 255, 255, 0.28)',
  text: '#FFFFFF',
  mutedText: '#9B9B9B',
  primary: '#C91D24',
  onPrimary: '#FFFFFF',
  link: '#FF5B5B',
  negative: '#FF5B5B',
  positive: '#3DDC84',
  gold: '#F1D48D',
  highlightBorder: 'rgba(255, 52, 52, 0.35)',
  glow: 'rgba(255, 20, 20, 0.25)',
  selectedRow: '#2A0F13',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  background: '#F5F5F5',
  card: '#FFFFFF',
  control: '#EAEAEC',
  border: 'rgba(0, 0, 0, 0.08)',
  strongBorder: 'rgba(0, 0, 0, 0.28)',
  text: '#121214',
  mutedText: '#66666B',
  primary: '#C91D24',
  onPrimary: '#FFFFFF',
  link: '#B8161D',
  negative: '#B8161D',
  positive: '#0B7A3E',
  gold: '#8A6200',
  highlightBorder: 'rgba(255, 52, 52, 0.35)',
  glow: 'rgba(201, 29, 36, 0.12)',
  selectedRow: '#FBEDEE',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.16)',
};

/** The colours that are legible as text or icons. */
export type Tone =
  | 'text'
  | 'mutedText'
  | 'link'
  | 'negative'
  | 'positive'
  | 'gold'
  | 'onPrimary';

export const mainButtonColors = {
  edgeStart: '#7D0808',
  center: '#D5170F',
  edgeEnd: '#850808',
  border: '#F0453C',
  icon: '#F1D48D',
};

/** Each has a contrast of at least 4.5 with white initials. */
export const avatarColors = [
  '#8E2440',
  '#7B2D8E',
  '#1D6F50',
  '#9A4D12',
  '#1F5FA8',
  '#14697A',
  '#4B47A8',
];

/** Three-stop shading of the materials in drawings; the same in both themes. */
export const materials = {
  black: {light: '#6A6A72', base: '#1E1E22', dark: '#050506'},
  ivory: {light: '#FFFFFF', base: '#EDE6D0', dark: '#B3A987'},
  red: {light: '#FF8A80', base: '#D11F26', dark: '#6E0A0E'},
  gold: {light: '#FFF1C4', base: '#E2B850', dark: '#96690F'},
  green: {light: '#4FD08F', base: '#15804A', dark: '#0A4428'},
  blue: {light: '#7DB6FF', base: '#1F5FC8', dark: '#0F2F6B'},
  wood: {light: '#E9C48F', base: '#9A5B2B', dark: '#4A2812'},
  steel: {light: '#F1F2F5', base: '#A9ADB8', dark: '#5A5E69'},
};

export type Material = keyof typeof materials;
