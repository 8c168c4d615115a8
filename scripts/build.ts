import { bundleFunctions, bundleRules, exportApp } from './bundles';

async function main(): Promise<void> {
  bundleRules();
  await Promise.all([bundleFunctions(), exportApp({ platforms: ['web'], output: 'dist' })]);
  console.log('Wrote dist/, functions/lib/ and firestore.rules.');
}

void main();
