import '@expo/metro-runtime';
import { createServices } from '@stylist/app/src/adapters/create-services';
import { startApp } from '@stylist/app/src/start';
import { getBundlerHostname } from './bundler-hostname';
import { pushStandIn } from './push-stand-in';

// `npm run dev` runs the API on the same machine as Metro, and passes its port.
const apiOrigin = `http://${getBundlerHostname()}:${String(process.env.EXPO_PUBLIC_API_PORT)}`;

const services = createServices(apiOrigin);
startApp({ ...services, push: services.push ?? pushStandIn });
