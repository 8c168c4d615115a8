match /inviteRules/{coachId} {
  function areInviteRules(given) {
    return hasExactly(['maxAtOnce', 'maxPerClass', 'maxPerPlayerDay', 'leastNoticeHours', 'answerMinutes',
        'quietFrom', 'quietTo', 'excludedPlayerIds', 'autoFill', 'cutOffHours'])
      && isWhole(given.maxAtOnce, 1, 20) && isWhole(given.maxPerClass, 1, 60) && isWhole(given.maxPerPlayerDay, 1, 10)
      && isWhole(given.leastNoticeHours, 0, 48) && isWhole(given.answerMinutes, 15, 1440)
      && isTime(given.quietFrom) && isTime(given.quietTo) && isList(given.excludedPlayerIds, 500)
      && given.autoFill is bool && isWhole(given.cutOffHours, 0, 168);
  }

  allow get: if isCoach() && isSelf(coachId);
  allow create, update: if isCoach() && isSelf(coachId) && areInviteRules(incoming());
}

match /dropOuts/{dropOutId} {
  allow read: if coachOwns() || isAboutMyEntry();
}

match /seatInvitations/{invitationId} {
  allow read: if coachOwns() || isAboutMyEntry();
}

match /waitingPlaces/{placeId} {
  allow read: if coachOwns() || isAboutMyEntry();
}

match /seatSearches/{sessionId} {
  // A class listens for a search that may not have begun.
  allow get: if isCoach() && (resource == null || coachOwns());
}
