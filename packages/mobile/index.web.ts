import 'expo-router/entry';
import { keepShellOffline } from './src/lib/offline-shell';

keepShellOffline();
