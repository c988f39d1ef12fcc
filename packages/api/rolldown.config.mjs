import manifest from './package.json' with { type: 'json' };

const isDependency = (id) =>
  Object.keys(manifest.dependencies).some((name) => `${id}/`.startsWith(`${name}/`));

export default {
  input: 'src/main.ts',
  platform: 'node',
  external: isDependency,
  output: { dir: 'dist', format: 'esm', keepNames: true, cleanDir: true },
};
