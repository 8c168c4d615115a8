match /series/{seriesId} {
  allow read: if coachOwns();
}

match /sessions/{sessionId} {
  allow read: if coachOwns() || (isActive() && resource.data.playerIds.hasAny(me().playerIds));
}

match /closures/{closureId} {
  allow read: if coachOwns();
}

match /marks/{markId} {
  function isOwnParticipantsMark(mark) {
    let session = stored('sessions', mark.sessionId);
    return hasExactly(['coachId', 'sessionId', 'playerId', 'status', 'start', 'title', 'markedAt'])
      && markId == mark.sessionId + '_' + mark.playerId
      && session.coachId == uid() && session.status == 'scheduled' && mark.playerId in session.playerIds
      && mark.status in ['unmarked', 'present', 'late', 'absent', 'excused']
      && isInstant(mark.start) && isName(mark.title, 100) && isInstant(mark.markedAt);
  }

  // Sending a mark first looks for a newer one, which may not exist.
  allow get: if isCoach() && resource == null;
  allow read: if coachOwns() || isAboutMyEntry();
  allow create: if coachCreates() && isOwnParticipantsMark(incoming());
  allow update: if coachCreates() && isOwnParticipantsMark(incoming()) && incoming().markedAt >= resource.data.markedAt;
}
