// Adds to the web build a service worker that keeps the shell, so that the app opens with no network.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  // Libraries' own images and whole fonts are exported too, but no screen loads them.
  globPatterns: ['**/*.{html,js,css,woff2,png,ico,wav}'],
  maximumFileSizeToCacheInBytes: 20_000_000,
  // These files are named by their content, so the browser's own copy spares a second download.
  dontCacheBustURLsMatching: /[.-][\da-f]{20,}(@\dx)?\.\w+$/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/socket\.io\//],
  // A new version takes over at once and shows at the next load. No open page is reloaded under its user.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
  swDest: 'dist/service-worker.js',
});

// A warning means that a file was left out, which would only show offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
