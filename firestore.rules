rules_version = '2';

// Whatever is not allowed here is denied: every write to these collections, and all access to
// credentials, cardNumbers, memberLocks and readerTokens. Cloud Functions use the Admin SDK, which
// is exempt.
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
    function isStaff() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'staff'
        && getStoredUser().role == 'staff'
        && getStoredUser().centreId == request.auth.token.centreId;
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
    match /users/{userId} {
      allow get: if isOwner(userId);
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
  }
}
