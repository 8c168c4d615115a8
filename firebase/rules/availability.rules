function isWeeklyHours(hours, most) {
  return hasExactly(['zone', 'ranges']) && isName(hours.zone, 64) && isList(hours.ranges, most)
    && hours.ranges.join(',').matches('([1-7] ([01][0-9]|2[0-3]):[0-5][0-9]-(([01][0-9]|2[0-3]):[0-5][0-9]|24:00),?)*');
}

function seesTimesOf(userId) {
  return (isSelf(userId) && isActive()) || (isCoach() && uid() in stored('users', userId).coachIds);
}

match /workingHours/{coachId} {
  allow get: if isSelf(coachId) && isCoach();
  allow create, update: if isSelf(coachId) && isCoach() && isWeeklyHours(incoming(), 42);
}

match /availability/{userId} {
  allow get: if seesTimesOf(userId);
  allow create, update: if isSelf(userId) && isPlayer() && isWeeklyHours(incoming(), 84);
}

match /unavailable/{blockId} {
  function isOwnBlock(block) {
    return isPlayer() && hasExactly(['userId', 'start', 'end']) && block.userId == uid()
      && isInstant(block.start) && isInstant(block.end) && block.start < block.end;
  }

  allow read: if seesTimesOf(resource.data.userId);
  allow create: if isOwnBlock(incoming());
  allow update: if userOwns() && isOwnBlock(incoming());
  allow delete: if userOwns();
}

match /classRequests/{requestId} {
  allow read: if coachOwns() || isAboutMyEntry();
}
