rules_version = '2';

// Whatever is not allowed here is denied: every write except a member's own diary entries and
// measurements, and all access to a collection that has no match block, such as credentials.
// Cloud Functions use the Admin SDK, which is exempt.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getStoredUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // Claims stay valid for an hour after an account is deleted, so the user document must agree.
    function hasRole(role) {
      return isSignedIn()
        && request.auth.token.get('role', null) == role
        && getStoredUser().role == role
        && getStoredUser().centreId == request.auth.token.centreId;
    }

    function isStaff() {
      return hasRole('staff');
    }

    function isCentreStaff(centreId) {
      return isStaff() && request.auth.token.centreId == centreId;
    }

    // Independent of the member's status, so that a listener continues when the status changes.
    function isCentreUser(centreId) {
      return isSignedIn() && getStoredUser().centreId == centreId;
    }

    // Public, because the registration form lists the centres before an account exists.
    match /centres/{centreId} {
      allow read: if true;
    }

    // An owner needs no claims: a missing document is how the app finds an unfinished registration.
    // A missing one needs no sign-in, so a signed-out phone can find that its account was deleted.
    match /users/{userId} {
      allow get: if isOwner(userId) || resource == null;
      allow list: if resource.data.role == 'staff' && isCentreStaff(resource.data.centreId);
    }

    match /members/{memberId} {
      allow get: if isOwner(memberId) || (resource == null && isStaff());
      allow read: if isCentreStaff(resource.data.centreId);
    }

    // A phone observes its device document before it has registered it.
    match /devices/{deviceId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isOwner(resource.data.memberId) || isCentreStaff(resource.data.centreId);
    }

    match /presences/{presenceId} {
      allow read: if isOwner(resource.data.memberId) || isCentreStaff(resource.data.centreId);
    }

    match /readers/{readerId} {
      allow read: if isCentreUser(resource.data.centreId);
    }

    match /lessons/{lessonId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isCentreUser(resource.data.centreId);
    }

    // A missing booking is denied too: its id is predictable, so the answer would show who booked.
    match /bookings/{bookingId} {
      allow read: if isOwner(resource.data.memberId) || isCentreStaff(resource.data.centreId);
    }

    match /exercises/{exerciseId} {
      allow read: if isCentreUser(resource.data.centreId);
    }

    match /programmes/{programmeId} {
      allow get: if resource == null && isStaff();
      allow read: if isOwner(resource.data.memberId) || isCentreStaff(resource.data.centreId);
    }

    // Guards both `get` and writes. The app relies on that: when a write is denied and `get` is
    // allowed, the cause is the content and not the caller.
    function canAccessRecord() {
      return hasRole('member') && (resource == null || isOwner(resource.data.memberId));
    }

    // updatedAt has no upper bound, because it comes from a phone's clock, which can be ahead.
    function isLaterEdit(data) {
      return isOwner(data.memberId)
        && data.isDeleted is bool
        && data.syncedAt == request.time
        && data.updatedAt is timestamp
        && (resource == null || data.updatedAt > resource.data.updatedAt);
    }

    function hasExactKeys(data, keys) {
      return data is map && data.keys().toSet() == keys.toSet();
    }

    function hasContentKeys(data, keys) {
      return hasExactKeys(data, keys.concat(['memberId', 'updatedAt', 'syncedAt', 'isDeleted']));
    }

    function isTombstone(data) {
      return data.isDeleted && hasContentKeys(data, []);
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    // A pattern counts code points, as the schemas do. size() would count an emoji twice.
    function isShortText(value) {
      return value is string && value.matches('.{1,80}');
    }

    // The pattern recounts a text whose size() is over the limit. RE2 repeats at most 1,000 times.
    function isLongText(value) {
      return value is string && (value.size() <= 2000 || value.matches('(?s).{1000}.{0,1000}'));
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    // Returns midnight UTC. Fails, which denies the request, for a date such as 2026-02-30.
    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isCalendarDate(value) {
      return value is string
        && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && parseDate(value) is timestamp;
    }

    match /diaryEntries/{entryId} {
      function isDiarySet(data) {
        return hasExactKeys(data, ['exerciseId', 'reps', 'loadKg'])
          && isDocumentId(data.exerciseId)
          && data.reps is int
          && isNumberInRange(data.reps, 1, 1000)
          && isNumberInRange(data.loadKg, 0, 1000);
      }

      // Rules have no loops and evaluate at most 1,000 expressions, so they cannot check 200 sets.
      // The app validates every set on save and on download.
      function isSetList(sets) {
        return sets is list
          && isNumberInRange(sets.size(), 1, 200)
          && isDiarySet(sets[0])
          && isDiarySet(sets[sets.size() - 1]);
      }

      function isProgrammeDay(data) {
        return hasExactKeys(data, ['programmeId', 'dayIndex', 'name'])
          && isDocumentId(data.programmeId)
          && data.dayIndex is int
          && data.dayIndex >= 0
          && isShortText(data.name);
      }

      function isDiaryEntry(data) {
        return !data.isDeleted
          && hasContentKeys(data, ['date', 'createdAt', 'note', 'sets', 'programmeDay'])
          && isCalendarDate(data.date)
          && data.createdAt is timestamp
          && isLongText(data.note)
          && isSetList(data.sets)
          && (data.programmeDay == null || isProgrammeDay(data.programmeDay));
      }

      allow get: if canAccessRecord();
      allow list: if isOwner(resource.data.memberId);
      allow create, update: if canAccessRecord()
        && isLaterEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isDiaryEntry(request.resource.data));
    }

    match /measurements/{measurementId} {
      // Rules know no timezones. 24 h covers UTC+14 with a phone's clock up to 10 h ahead.
      function isFutureDate(value) {
        return parseDate(value) > request.time + duration.value(24, 'h');
      }

      function isOptionalMass(massKg) {
        return massKg == null || isNumberInRange(massKg, 0.1, 300);
      }

      function getMassOrZero(massKg) {
        return massKg == null ? 0 : massKg;
      }

      // In floating point, 40.1 + 20.3 exceeds 60.4. With the tolerance, the result equals that
      // of the form, which compares whole hundredths.
      function isMassWithinWeight(data) {
        return getMassOrZero(data.muscleMassKg) + getMassOrZero(data.fatMassKg)
          <= data.weightKg + 0.000001;
      }

      function isMeasurement(data) {
        return !data.isDeleted
          && hasContentKeys(data,
            ['date', 'weightKg', 'muscleMassKg', 'fatMassKg', 'bodyFatPct', 'isBodyFatDerived'])
          && isCalendarDate(data.date)
          && !isFutureDate(data.date)
          && isNumberInRange(data.weightKg, 20, 300)
          && isOptionalMass(data.muscleMassKg)
          && isOptionalMass(data.fatMassKg)
          && isMassWithinWeight(data)
          && (data.bodyFatPct == null || isNumberInRange(data.bodyFatPct, 2, 70))
          && data.isBodyFatDerived is bool;
      }

      allow get: if canAccessRecord();
      allow list: if isOwner(resource.data.memberId);
      allow create, update: if canAccessRecord()
        && isLaterEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isMeasurement(request.resource.data));
    }
  }
}
