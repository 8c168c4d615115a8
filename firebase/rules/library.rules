match /exercises/{exerciseId} {
  function isExercise(exercise) {
    return hasExactly(['coachId', 'name', 'description', 'difficulty', 'levelIds', 'board'])
      && isName(exercise.name, 80) && isText(exercise.description, 2000) && isWhole(exercise.difficulty, 1, 5)
      && isList(exercise.levelIds, 30) && isText(exercise.levelIds.join(''), 6000)
      && isText(exercise.board, 250000);
  }

  // A class keeps the id of a deleted exercise, which Undo may bring back.
  allow get: if isCoach() && resource == null;
  allow read, delete: if coachOwns();
  allow create: if coachCreates() && isExercise(incoming());
  allow update: if coachOwns() && coachCreates() && isExercise(incoming());
}
