import Constants from 'expo-constants';

/** The server's address, which app.config.js checks and writes into the build. */
export const API_URL = Constants.expoConfig.extra.apiUrl;
