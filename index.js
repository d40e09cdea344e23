import 'expo-router/entry';

import { refreshInBackground } from './src/actions/background';
import { runInBackground } from './src/services/extras/background.service';

runInBackground(refreshInBackground);
