export const tournaments = {
  formats: {
    single_elim: 'Single elimination',
    double_elim: 'Double elimination',
    round_robin: 'Round-robin',
  },
  raceTo: 'Race to {{count}}',
  guest: 'Guest',
  seed: 'Seed {{seed}}',
};
