import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.apiUrl as string | undefined;
// A development build finds the demo on the computer that serves its JavaScript.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const apiRoot = configured ?? `http://${developmentHost}:3000/api`;
