rules_version = '2';

// Anything not allowed below is denied. Cloud Functions write all shared state and bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // Fails, and so denies, for a caller who is signed out, has no profile yet or was deleted.
    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getDonation(donationId) {
      return get(/databases/$(database)/documents/donations/$(donationId)).data;
    }

    // A deleted user's ID token stays valid for up to an hour, so the owner's id is taken from the profile.
    function isOwner(userId) {
      return getProfile().id == userId;
    }

    function isStaff() {
      return getProfile().role in ['npo_admin', 'npo_member'];
    }

    function isMemberOf(orgId) {
      return orgId != null && getProfile().orgId == orgId;
    }

    function isStaffOf(orgId) {
      return isStaff() && isMemberOf(orgId);
    }

    // A removed driver's id stays on routes, proofs and food on board, so the id alone grants nothing.
    function isUserInOrganization(userId, orgId) {
      return isUser(userId) && isMemberOf(orgId);
    }

    // A query passes only if its filters alone satisfy one alternative, so each alternative names just its own fields.
    function canReadDonation(donation) {
      return isOwner(donation.donorId)
        || isStaffOf(donation.orgId)
        || isUserInOrganization(donation.driverId, donation.orgId)
        || (donation.status == 'open' && isStaff());
    }

    function canReadPhoto(photo) {
      return photo.kind == 'proof'
        ? getProfile().id in photo.donorIds
          || isStaffOf(photo.orgId)
          || isUserInOrganization(photo.ownerId, photo.orgId)
        : isOwner(photo.ownerId) || canReadDonation(getDonation(photo.donationId));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isValidPreferences(preferences) {
      return preferences.keys().hasOnly(['unitSystem', 'mutedNotificationTypes'])
        && preferences.unitSystem in ['metric', 'imperial']
        && preferences.mutedNotificationTypes.size() <= 10
        && preferences.mutedNotificationTypes.hasOnly([
          'donation_nearby', 'matched', 'assigned', 'picked_up', 'delivered', 'cancelled', 'expiring',
          'plan_changed', 'needs_attention', 'pickup_reminder'
        ]);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      // An owner may clear the push token. Setting one is an operation, which also takes it from any other account.
      allow update: if isUser(userId)
        && changesOnly(['preferences', 'pushToken'])
        && isValidPreferences(request.resource.data.preferences)
        && request.resource.data.pushToken in [null, resource.data.pushToken];
    }

    match /organizations/{orgId} {
      allow get: if isMemberOf(orgId);

      match /members/{memberId} {
        allow read: if isStaffOf(orgId) || isUser(memberId);
      }
    }

    match /invites/{inviteCode} {
      allow read: if isMemberOf(resource.data.orgId) && getProfile().role == 'npo_admin';
    }

    match /donations/{donationId} {
      allow read: if canReadDonation(resource.data);
    }

    match /donationContacts/{donationId} {
      allow get: if isOwner(resource.data.donorId)
        || isStaffOf(resource.data.orgId)
        || isUserInOrganization(resource.data.driverId, resource.data.orgId);
    }

    match /donationSeries/{seriesId} {
      allow read: if isOwner(resource.data.donorId);
    }

    match /statusEvents/{eventId} {
      allow read: if isOwner(resource.data.donorId)
        || isStaffOf(resource.data.orgId)
        || isUserInOrganization(getDonation(resource.data.donationId).driverId, resource.data.orgId);
    }

    match /routes/{routeId} {
      allow read: if isStaffOf(resource.data.orgId)
        || isUserInOrganization(resource.data.driverId, resource.data.orgId);
    }

    match /photos/{photoId} {
      allow get: if canReadPhoto(resource.data);
    }

    match /thumbnails/{photoId} {
      allow get: if canReadPhoto(resource.data);
    }

    match /reports/{reportId} {
      allow read: if isStaffOf(resource.data.orgId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      // Not isOwner: "Mark all read" writes 100 documents in one batch, which is limited to 20 uncached get() calls.
      allow update: if isUser(resource.data.userId) && changesOnly(['readAt']) && request.resource.data.readAt is int;
    }

    match /deliveries/{donationId} {
      allow read: if isOwner(resource.data.donorId) || isStaffOf(resource.data.orgId);
    }

    match /yearlyTotals/{totalsId} {
      allow read: if isOwner(resource.data.donorId) || isStaffOf(resource.data.orgId);
    }

    match /impactTotals/{totalsId} {
      allow read: if isOwner(resource.data.ownerId) || isStaffOf(resource.data.ownerId);
    }
  }
}
