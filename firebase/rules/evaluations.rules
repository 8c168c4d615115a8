match /skills/{skillId} {
  function isSkill(skill) {
    return hasExactly(['coachId', 'name', 'active', 'sortOrder'])
      && isName(skill.name, 40) && skill.active is bool && isWhole(skill.sortOrder, 0, 1000);
  }

  allow read: if coachOwns();
  allow create: if coachCreates() && isSkill(incoming());
  allow update: if coachOwns() && coachCreates() && isSkill(incoming());
}

match /evaluations/{evaluationId} {
  function hasValidRatings(evaluation) {
    return evaluation.stars.size() <= 40 && evaluation.stars.values().hasOnly([1, 2, 3, 4, 5])
      && evaluation.notes.size() <= 40 && isText(evaluation.notes.values().join(''), 40 * 500)
      && isText(evaluation.summary, 2000) && isInstant(evaluation.date) && isInstant(evaluation.updatedAt);
  }

  function isNewAndAboutOwnPlayer(evaluation) {
    return hasExactly(['coachId', 'playerId', 'sessionId', 'title', 'date', 'stars', 'notes', 'summary', 'updatedAt', 'share'])
      && evaluation.share == null && isText(evaluation.title, 100)
      && (evaluation.sessionId == null || evaluationId == evaluation.sessionId + '_' + evaluation.playerId)
      && stored('players', evaluation.playerId).coachId == uid();
  }

  allow read: if coachOwns();
  allow create: if coachCreates() && isNewAndAboutOwnPlayer(incoming()) && hasValidRatings(incoming());
  allow update: if coachOwns() && changesOnly(['date', 'stars', 'notes', 'summary', 'updatedAt']) && hasValidRatings(incoming());
}

match /sharedEvaluations/{evaluationId} {
  allow read: if coachOwns() || isAboutMyEntry();
}

match /evaluationSettings/{coachId} {
  allow get: if isSelf(coachId) && isCoach();
  allow create, update: if isSelf(coachId) && isCoach()
    && hasExactly(['frequencyDays']) && isWhole(incoming().frequencyDays, 1, 365);
}
