// What the adapters need of React Native, for tests that draw no screen.
export const Platform = { OS: 'android' };
export const AppState = { addEventListener: () => ({ remove() {} }) };
