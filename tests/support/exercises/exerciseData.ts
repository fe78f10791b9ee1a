export function buildExercise(overrides = {}) {
  return {
    id: 'squat',
    centreId: 'centre',
    name: 'Back squat',
    muscleGroup: 'legs',
    videoUrl: 'back-squat.mp4',
    thumbnailUrl: 'back-squat.jpg',
    cues: 'Brace\nStand up',
    isArchived: false,
    ...overrides,
  };
}
