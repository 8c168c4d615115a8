match /notices/{noticeId} {
  allow read: if userOwns();
  allow update: if userOwns() && changesOnly(['read']) && incoming().read == true;
}

match /pushDevices/{deviceId} {
  function isOwnDevice(device) {
    return hasExactly(['userId', 'token', 'registeredAt'])
      && device.userId == uid() && isName(device.token, 1000) && isInstant(device.registeredAt);
  }

  allow read: if userOwns();
  allow create: if isActive() && isOwnDevice(incoming());
  allow update: if userOwns() && isOwnDevice(incoming());
  // An account of any status can sign out.
  allow delete: if isSelf(resource.data.userId);
}

match /reminderSettings/{coachId} {
  allow get: if isCoach() && isSelf(coachId);
  allow create, update: if isCoach() && isSelf(coachId)
    && hasExactly(['leadHours']) && incoming().leadHours in [0, 2, 4, 12, 24, 30, 48];
}
