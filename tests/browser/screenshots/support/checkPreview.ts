import type { FullConfig } from '@playwright/test';

export default async function checkPreview({ projects }: FullConfig) {
  const { baseURL } = projects[0].use;
  await fetch(baseURL).catch(() => {
    throw new Error(`no preview answers at ${baseURL}; start "npm run dev" in another terminal`);
  });
}
