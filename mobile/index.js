import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import App from './App';
import createServices from './src/services/createServices';

const services = createServices();
if (!services.apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set for this bundle.');

registerRootComponent(() => <App services={services} />);
