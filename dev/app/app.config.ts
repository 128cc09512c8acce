// Expo transpiles only this file. The hook lets it import another TypeScript module.
import 'tsx/cjs';
import appConfig from '@stylist/app/app.config';

export default appConfig;
