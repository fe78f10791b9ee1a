// Exports the production bundles and prints their sizes. Fails if one holds development-only code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { assertProductionSources } from './productionSources';

const EXPORT_DIRECTORY = 'dist';
const BYTES_PER_MEGABYTE = 1_000_000;
/** The Linux build of the Hermes compiler is x86-64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** `--source-maps` also moves the debug information out of the bytecode, as Gradle does. */
function exportBundles(): void {
  const args = ['expo', 'export', '--platform=ios', '--platform=android', '--source-maps'];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  execFileSync('npx', args, { stdio: 'inherit' });
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

exportBundles();

const bundleFormat = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  assertProductionSources(platform, sources);
  const { size } = statSync(join(EXPORT_DIRECTORY, bundle));
  const sizeMb = (size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of ${bundleFormat}, ${sources.length} modules`);
}
