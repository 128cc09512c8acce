import '@expo/metro-runtime';
import { createServices } from '@stylist/app/src/adapters/create-services';
import { startApp } from '@stylist/app/src/start';
import { getBundlerHostname } from './bundler-hostname';
import { createLocalVideoRoom } from './local-video-room';
import { pushStandIn } from './push-stand-in';
import { TestPatternView } from './test-pattern-view';

// `npm run dev` runs the API on the same machine as Metro, and passes its port.
const apiOrigin = `http://${getBundlerHostname()}:${String(process.env.EXPO_PUBLIC_API_PORT)}`;

const services = createServices(apiOrigin);
// `npm run dev:local-video` sets this variable.
const video =
  process.env.EXPO_PUBLIC_VIDEO_ROOM === 'local'
    ? { ...services.video, createRoom: createLocalVideoRoom, VideoView: TestPatternView }
    : services.video;
startApp({ ...services, video, push: services.push ?? pushStandIn });
