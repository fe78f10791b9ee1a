// Reads the output of `expo export --source-maps`. Fails if a bundle holds development-only code.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { assertProductionSources } from './productionSources';

const EXPORT_DIRECTORY = 'dist';

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  assertProductionSources(platform, sources);
  const { size } = statSync(join(EXPORT_DIRECTORY, bundle));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
