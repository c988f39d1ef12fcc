export default {
  input: 'src/main.ts',
  platform: 'node',
  external: /^(?!@organizer\/|@oxc-project\/|uuid|date-fns|chrono-node)[@a-z]/,
  output: { dir: 'dist', format: 'esm', keepNames: true, cleanDir: true },
};
