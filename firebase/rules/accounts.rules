match /users/{userId} {
  allow get: if isSelf(userId);
}
