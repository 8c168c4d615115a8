import { build } from 'esbuild';
import { inRoot } from '../../scripts/bundles';

test.each(['index.ts', 'functions/src/index.ts'])('nothing that %s reaches imports itself', async (entry) => {
  const { metafile } = await build({
    absWorkingDir: inRoot(),
    entryPoints: [entry],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.png': 'empty' },
  });
  const cleared = new Set();
  const circles = [];
  const visit = (file, trail) => {
    if (trail.includes(file)) circles.push([...trail.slice(trail.indexOf(file)), file].join(' > '));
    else if (!cleared.has(file)) metafile.inputs[file]?.imports.forEach(({ path }) => visit(path, [...trail, file]));
    cleared.add(file);
  };
  visit(entry, []);
  expect(cleared.size).toBeGreaterThan(100);
  expect(circles).toEqual([]);
});
