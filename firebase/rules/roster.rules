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
  allow read: if coachOwns();
}

match /coachLinks/{playerId} {
  allow read: if userOwns();
}
