import '@expo/metro-runtime';
import { createServices } from './src/adapters/create-services';
import { startApp } from './src/start';

startApp(createServices());
