export const requestErrors = {
  unreachable: 'Can’t reach Cueline. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
};
