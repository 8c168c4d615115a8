match /billingSettings/{coachId} {
  allow get: if isActive() && (uid() == coachId || coachId in me().coachIds);
}

match /ledger/{entryId} {
  allow read: if coachOwns() || isAboutMyEntry();
}

match /balances/{playerId} {
  // A screen listens for a balance that may not exist yet.
  allow get: if isActive() && resource == null;
  allow read: if coachOwns() || isAboutMyEntry();
}
