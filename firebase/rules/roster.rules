match /levels/{levelId} {
  function isLevel(level) {
    return hasExactly(['coachId', 'name', 'rank', 'colour'])
      && isName(level.name, 40) && isWhole(level.rank, 0, 1000) && level.colour.matches('#[0-9A-F]{6}');
  }

  allow read: if coachOwns();
  allow create: if coachCreates() && isLevel(incoming());
  allow update: if coachOwns() && coachCreates() && isLevel(incoming());
}

match /players/{playerId} {
  // An attached account supplies these, through the server.
  function contactFields() { return ['name', 'email', 'phone', 'birthDate']; }
  function coachingFields() {
    return ['side', 'levelId', 'levelHistory', 'strengths', 'weaknesses', 'notifyEmail', 'notifyPush',
      'evalFrequencyDays', 'lastEvaluatedAt'];
  }

  function isEntry(player) {
    return isName(player.name, 80) && isText(player.phone, 24)
      && isText(player.email, 254) && player.email.matches('([^@\\s,;<>]+@[^@\\s,;<>]+)?')
      && (player.birthDate == null || isDate(player.birthDate)) && isSide(player.side)
      && isList(player.levelHistory, 30) && isText(player.strengths, 2000) && isText(player.weaknesses, 2000)
      && player.notifyEmail is bool && player.notifyPush is bool
      && (player.evalFrequencyDays == null || isWhole(player.evalFrequencyDays, 1, 365))
      && (player.lastEvaluatedAt == null || isInstant(player.lastEvaluatedAt));
  }
  function hasOwnLevel(player) { return player.levelId == null || stored('levels', player.levelId).coachId == uid(); }
  function isNewEntry(player) {
    return hasExactly(['coachId', 'userId', 'photoUrl', 'archived', 'joinedAt'].concat(contactFields()).concat(coachingFields()))
      && player.userId == null && player.photoUrl == null && player.archived == false && isInstant(player.joinedAt);
  }

  allow read: if coachOwns();
  allow create: if coachCreates() && isNewEntry(incoming()) && isEntry(incoming()) && hasOwnLevel(incoming());
  allow update: if coachOwns() && isEntry(incoming())
    && changesOnly(coachingFields().concat(resource.data.userId == null ? contactFields() : []))
    && (incoming().levelId == resource.data.levelId || hasOwnLevel(incoming()));
}

match /coachLinks/{playerId} {
  allow read: if userOwns();
}

match /joinLinks/{token} {
  allow read: if coachOwns();
}

match /entryClaims/{playerId} {
  allow read: if coachOwns() || userOwns();
}
