match /calendarFeeds/{userId} {
  allow get: if isSelf(userId) && isActive();
}
