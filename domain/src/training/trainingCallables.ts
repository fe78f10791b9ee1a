import { z } from 'zod';

import { exerciseSchema } from './exercise';
import { programmeSchema } from './programme';

/** The caller makes the id of a new document, so a repeated request creates nothing twice. */
export const trainingCallables = {
  saveExercise: { input: exerciseSchema.omit({ centreId: true }).strict(), output: z.null() },
  saveProgramme: {
    input: programmeSchema.omit({ centreId: true, updatedAt: true }).strict(),
    output: z.null(),
  },
};
