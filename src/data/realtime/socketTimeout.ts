/** How long a refetch waits for the socket, whose connection would repeat that refetch. */
export const SOCKET_TIMEOUT_MS = 1_500;
