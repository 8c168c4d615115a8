// Only the server writes a club: court ids must be unique across clubs, and names are copied onto classes.
match /clubs/{clubId} {
  allow list: if isCoach() && uid() in resource.data.coachIds;
  allow get: if isActive() && stored('clubMembers', clubId + '_' + uid()).status == 'member';
}

match /clubMembers/{membershipId} {
  allow read: if userOwns() || (isCoach() && stored('clubs', resource.data.clubId).ownerId == uid());
}
