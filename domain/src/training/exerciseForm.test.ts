import { buildExercise } from '@/tests/support/exercises/exerciseData';

import { createExerciseFormSchema, getExerciseFormValues } from './exerciseForm';

const VIDEO_URL = 'https://videos.example/squat.mp4';

function parseForm(exercise, changes) {
  return createExerciseFormSchema(exercise).safeParse({
    ...getExerciseFormValues(exercise),
    ...changes,
  });
}

describe('the exercise form', () => {
  it('shows a starter video as a blank field', () => {
    expect(getExerciseFormValues(buildExercise()).videoUrl).toBe('');
  });

  it('keeps the starter media when videoUrl is blank', () => {
    const { data } = parseForm(buildExercise(), { videoUrl: ' ' });
    expect(data).toMatchObject({ videoUrl: 'back-squat.mp4', thumbnailUrl: 'back-squat.jpg' });
  });

  it('removes the thumbnail when videoUrl changes', () => {
    const { data } = parseForm(buildExercise(), { videoUrl: VIDEO_URL });
    expect(data).toMatchObject({ videoUrl: VIDEO_URL, thumbnailUrl: null });
  });

  it('requires videoUrl without a starter video', () => {
    const { error } = parseForm(buildExercise({ videoUrl: VIDEO_URL }), { videoUrl: '' });
    expect(error.issues).toMatchObject([{ path: ['videoUrl'], code: 'too_small' }]);
  });

  it('rejects an http videoUrl', () => {
    const { error } = parseForm(buildExercise(), { videoUrl: 'http://videos.example/squat.mp4' });
    expect(error.issues).toMatchObject([{ params: { validationCode: 'invalidHttpsUrl' } }]);
  });
});
