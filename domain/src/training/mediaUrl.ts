import { z } from 'zod';

import { createIssueOptions } from '../common/validationCode';

export const MAX_URL_LENGTH = 2000;

/** `getExerciseMedia` serves `<key>.mp4` and `<key>.jpg` for each. */
const STARTER_EXERCISE_KEYS = [
  'back-squat',
  'barbell-row',
  'bench-press',
  'biceps-curl',
  'bird-dog',
  'calf-raise',
  'crunch',
  'deadlift',
  'dip',
  'dumbbell-fly',
  'glute-bridge',
  'goblet-squat',
  'hanging-knee-raise',
  'lateral-raise',
  'overhead-press',
  'pull-up',
  'push-up',
  'romanian-deadlift',
  'split-squat',
  'triceps-extension',
] as const;
export type StarterExerciseKey = (typeof STARTER_EXERCISE_KEYS)[number];

export const STARTER_VIDEO_NAMES = STARTER_EXERCISE_KEYS.map((key) => `${key}.mp4`);
export const STARTER_THUMBNAIL_NAMES = STARTER_EXERCISE_KEYS.map((key) => `${key}.jpg`);

/** Excludes http, which release builds block. */
const httpsUrlSchema = z.url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true });

function createMediaUrlSchema(starterFileNames: string[]): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => httpsUrlSchema.safeParse(text).data ?? text)
    .min(1, { abort: true })
    .max(MAX_URL_LENGTH)
    .refine(
      (text) => starterFileNames.includes(text) || httpsUrlSchema.safeParse(text).success,
      createIssueOptions('invalidHttpsUrl'),
    );
}

export const videoUrlSchema = createMediaUrlSchema(STARTER_VIDEO_NAMES);
export const thumbnailUrlSchema = createMediaUrlSchema(STARTER_THUMBNAIL_NAMES);
