// Cuts the fonts down for browsers: Inter to Latin letters, and Ionicons to the icons that the source names.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
// Other scripts fall back to the system's font.
const latin = `${range(0x20, 0x17f)}${range(0x218, 0x21b)}${range(0x2010, 0x203a)}€₹™→−`;

const source = ['app', 'src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
const icons = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`))
  .flatMap(([name, code]) => (quoted.has(name) ? String.fromCodePoint(code) : []))
  .join('');

mkdirSync('generated', { recursive: true });
for (const [name, file, characters] of [
  ['inter-regular', '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', latin],
  ['inter-semibold', '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf', latin],
  ['ionicons', `${ICONS}/Fonts/Ionicons.ttf`, icons],
]) {
  const font = await subsetFont(readFileSync(require.resolve(file)), characters, { targetFormat: 'woff2' });
  writeFileSync(`generated/${name}.woff2`, font);
}
