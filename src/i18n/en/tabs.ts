export const tabs = {
  Home: 'Home',
  Leagues: 'Leagues',
  Tournaments: 'Tournaments',
  Players: 'Players',
  Profile: 'Profile',
};
