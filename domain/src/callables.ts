import type { z } from 'zod';

import { accessCallables } from './access/accessCallables';
import { accountCallables } from './accounts/accountCallables';
import { lessonCallables } from './lessons/lessonCallables';
import { trainingCallables } from './training/trainingCallables';

const schemasByName = {
  ...accountCallables,
  ...accessCallables,
  ...lessonCallables,
  ...trainingCallables,
};
type SchemasByName = typeof schemasByName;

export type CallableName = keyof SchemasByName;
export type CallableInput<Name extends CallableName> = z.output<SchemasByName[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<SchemasByName[Name]['output']>;

/** The contract of every callable function. The app and the server are both typed from it. */
export const callableSchemas: {
  [Name in CallableName]: {
    input: z.ZodType<CallableInput<Name>>;
    output: z.ZodType<CallableOutput<Name>>;
  };
} = schemasByName;
