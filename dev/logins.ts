/** The stand-in stations' credentials. They open nothing else. */
export const STAND_IN_TOKEN = 'stand-in-token-7f3a';
export const STAND_IN_LOGIN = { username: 'admin', password: 'fake-password' };
