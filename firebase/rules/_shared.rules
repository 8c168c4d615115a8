function uid() { return request.auth.uid; }
function isSelf(userId) { return request.auth != null && uid() == userId; }
function stored(collection, id) { return get(/databases/$(database)/documents/$(collection)/$(id)).data; }
function isStored(collection, id) { return exists(/databases/$(database)/documents/$(collection)/$(id)); }

// Status and role come from the user's record, so a suspension or a withdrawn consent acts at once.
function me() { return stored('users', uid()); }
function isActive() { return request.auth != null && me().status == 'active'; }
function isCoach() { return isActive() && me().role == 'coach'; }
function isPlayer() { return isActive() && me().role == 'player'; }

function incoming() { return request.resource.data; }
function coachOwns() { return isCoach() && resource.data.coachId == uid(); }
function coachCreates() { return isCoach() && incoming().coachId == uid(); }
function userOwns() { return isActive() && resource.data.userId == uid(); }
function isAboutMyEntry() { return isActive() && resource.data.playerId in me().playerIds; }

function hasExactly(fields) { return incoming().keys().hasOnly(fields) && incoming().keys().hasAll(fields); }
function changesOnly(fields) { return incoming().diff(resource.data).affectedKeys().hasOnly(fields); }

function isText(value, most) { return value is string && value.size() <= most; }
function isName(value, most) { return isText(value, most) && value.trim().size() > 0; }
function isWhole(value, least, most) { return value is int && value >= least && value <= most; }
function isInstant(value) { return isWhole(value, 0, 4102444800000); }
function isDate(value) { return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'); }
function isTime(value) { return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'); }
function isList(value, most) { return value is list && value.size() <= most; }
function isSide(value) { return value in [null, 'left', 'right', 'both']; }
