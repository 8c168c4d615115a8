match /threads/{threadId} {
  function isMember() { return isActive() && uid() in stored('threads', threadId).memberIds; }

  function mayTalkTo(otherId, viaCoachIds) {
    let other = stored('users', otherId);
    return other.status == 'active'
      && !isStored('blocks', otherId + '_' + uid()) && !isStored('blocks', uid() + '_' + otherId)
      // With someone under 16, one of the coaches who connected the two must still do so.
      && (viaCoachIds == null || viaCoachIds.toSet()
        .intersection(me().coachIds.concat([uid()]).toSet())
        .hasAny(other.coachIds.concat([otherId])));
  }

  function isNewMessage(message) {
    let thread = stored('threads', threadId);
    let now = request.time.toMillis();
    return hasExactly(['authorId', 'text', 'sentAt'])
      && message.authorId == uid() && isName(message.text, 4000)
      // A phone's clock may be a day out, and a reply always follows the latest message.
      && (isWhole(message.sentAt, now - 86400000, now + 86400000)
        || (message.sentAt > now && isWhole(message.sentAt, thread.last.sentAt, thread.last.sentAt + 1000)))
      && mayTalkTo(thread.memberIds.removeAll([uid()])[0], thread.viaCoachIds);
  }

  allow read: if isActive() && uid() in resource.data.memberIds;

  match /messages/{messageId} {
    allow read: if isMember();
    allow create: if isMember() && messageId.matches('[A-Za-z0-9-]{1,64}') && isNewMessage(incoming());
  }

  match /readMarkers/{userId} {
    allow get: if isMember();
    allow create, update: if isSelf(userId) && isMember() && hasExactly(['upTo']) && isInstant(incoming().upTo);
  }
}

match /unreadTallies/{userId} {
  allow get: if isSelf(userId) && isActive();
}

match /blocks/{blockId} {
  function isOwnBlock(block) {
    return hasExactly(['userId', 'blockedId', 'name', 'username'])
      && block.userId == uid() && block.blockedId != uid() && blockId == uid() + '_' + block.blockedId
      && isText(block.name, 80) && isText(block.username, 80);
  }

  allow read, delete: if userOwns();
  allow create, update: if isActive() && isOwnBlock(incoming());
}
