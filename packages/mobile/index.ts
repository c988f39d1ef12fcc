// First, because a background launch mounts no screen and so loads no route.
import './src/stores/background-sync';
import 'expo-router/entry';
