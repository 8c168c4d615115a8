match /users/{userId} {
  function isOwnDetails(user) {
    return changesOnly(['name', 'phone', 'side', 'photoUrl', 'language', 'zone', 'notifyEmail', 'notifyPush',
        'levelsReviewed', 'firstStepsHidden'])
      && isName(user.name, 80) && isText(user.phone, 24) && isSide(user.side)
      // A media store may answer with a data URL.
      && (user.photoUrl == null || isText(user.photoUrl, 60000))
      && user.language in ['en', 'es', 'pt'] && user.zone.matches('[A-Za-z][A-Za-z0-9_/+-]{1,63}')
      && user.notifyEmail is bool && user.notifyPush is bool
      && user.get('levelsReviewed', false) is bool && user.get('firstStepsHidden', false) is bool;
  }

  allow get: if isSelf(userId);
  allow update: if isSelf(userId) && resource.data.status == 'active' && isOwnDetails(incoming());
}
