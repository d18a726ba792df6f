/** The entry point of `npm run dev`: the real app, with stand-ins for unavailable services. */
import 'react-native-get-random-values';

import App from '@tuckleaf/mobile/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import enableTextareaGrowth from './browser/enableTextareaGrowth';
import createDevServices from './createDevServices';

if (Platform.OS === 'web') enableTextareaGrowth();

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
